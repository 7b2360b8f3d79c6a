import type {
  NewComplaint,
  NewMessage,
  NewTipOff,
  RecoveryRequest,
  Submission,
  SubmissionBase,
  SubmissionReceipt,
} from '@qapha/api-types';
import { type RequestHandler, Router } from 'express';
import { randomInt } from 'node:crypto';

import { checkField, checkText, ProblemError, requireToken } from './problems';
import { appendMessage, type MemoryState } from './state';

const MAX_WRONG_PIN_COUNT = 5;

function generateCode(alphabet: string): string {
  return Array.from({ length: 6 }, () => alphabet[randomInt(alphabet.length)]).join('');
}

function normalizeCode(text: string): string {
  return text.replace(/\W/g, '').toUpperCase();
}

function createBase(refPrefix: string, input: NewTipOff | NewComplaint): SubmissionBase {
  const createdAt = new Date().toISOString();
  return {
    id: input.id,
    ref: refPrefix + generateCode('23456789ACDEFGHJKMNPQRTVWXY'),
    description: checkText('description', input.description, 20, 2000),
    status: 'Received',
    statusEvents: [{ status: 'Received', createdAt }],
    messages: [],
    createdAt,
    updatedAt: createdAt,
  };
}

function createTipOff(input: NewTipOff, state: MemoryState): Submission {
  const photoIds = input.photoIds ?? [];
  for (const photoId of photoIds) checkField('photoIds', state.photos.has(photoId), 'notFound');
  const reporter = input.anonymous ? undefined : input;
  return {
    ...createBase('TP', input),
    kind: 'tip',
    anonymous: input.anonymous,
    category: input.category,
    photoIds,
    incidentAt: input.incidentAt ?? undefined,
    lat: input.lat ?? undefined,
    lng: input.lng ?? undefined,
    suspectInfo: input.suspectInfo ?? undefined,
    personOfInterestId: input.personOfInterestId ?? undefined,
    reporterName: reporter?.reporterName ?? undefined,
    reporterPhone: reporter?.reporterPhone ?? undefined,
  };
}

function createComplaint(input: NewComplaint, state: MemoryState): Submission {
  const station = state.stations.find(({ id }) => id === input.stationId);
  checkField('stationId', station, 'notFound');
  checkField('phone', input.phone, 'required');
  return {
    ...input,
    ...createBase('CP', input),
    kind: 'complaint',
    email: input.email ?? undefined,
  };
}

export function createSubmissionRoutes(state: MemoryState): Router {
  const router = Router();

  function handleCreation<Input>(
    createSubmission: (input: Input, state: MemoryState) => Submission,
  ): RequestHandler {
    return (request, response) => {
      const ownerToken = requireToken(state, request);
      const replayed = state.submissions.get(request.body.id);
      const stored = replayed ?? {
        submission: createSubmission(request.body, state),
        pin: generateCode('0123456789'),
        ownerToken,
      };
      if (stored.ownerToken !== ownerToken) throw new ProblemError(409, 'idConflict');
      const { id, ref, status } = stored.submission;
      state.submissions.set(id, stored);
      const receipt: SubmissionReceipt = { id, ref, pin: stored.pin, status };
      response.status(replayed ? 200 : 201).json(receipt);
    };
  }

  function getOwnSubmission(id: string, token: string): Submission {
    const stored = state.submissions.get(id);
    if (stored?.ownerToken !== token) throw new ProblemError(404, 'notFound');
    return stored.submission;
  }

  router.post('/tipoffs', handleCreation(createTipOff));
  router.post('/complaints', handleCreation(createComplaint));

  router.get('/submissions/:id', (request, response) => {
    response.json(getOwnSubmission(request.params.id, requireToken(state, request)));
  });

  router.post('/submissions/:id/messages', (request, response) => {
    const submission = getOwnSubmission(request.params.id, requireToken(state, request));
    const { id, body, photoId }: NewMessage = request.body;
    const replayed = submission.messages.find((message) => message.id === id);
    if (replayed) return response.json(replayed);

    if (submission.status === 'Closed') throw new ProblemError(409, 'submissionClosed');
    checkField('photoId', !photoId || state.photos.has(photoId), 'notFound');
    const fields = { id, body: checkText('body', body, 1, 1000), photoId: photoId ?? undefined };
    response.status(201).json(appendMessage(submission, { ...fields, author: 'citizen' }));
  });

  // Unlike the real server's, this lock never expires.
  router.post('/recover', (request, response) => {
    const token = requireToken(state, request);
    const input: RecoveryRequest = request.body;
    const ref = normalizeCode(input.ref);
    const wrongPinCount = state.wrongPinCountsByRef.get(ref) ?? 0;
    if (wrongPinCount >= MAX_WRONG_PIN_COUNT) {
      response.set('retry-after', '3600');
      throw new ProblemError(429, 'recoveryLocked');
    }
    const stored = [...state.submissions.values()].find(({ submission }) => submission.ref === ref);
    if (stored?.pin !== normalizeCode(input.pin)) {
      state.wrongPinCountsByRef.set(ref, wrongPinCount + 1);
      throw new ProblemError(403, 'wrongRefOrPin');
    }
    stored.ownerToken = token;
    response.json(stored.submission);
  });

  return router;
}

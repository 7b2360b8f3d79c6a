import type { Submission, UploadedPhoto } from '@qapha/api-types';
import { Router } from 'express';
import multer from 'multer';
import { randomUUID } from 'node:crypto';

import { ProblemError, requireFound, requireToken } from './problems';
import type { MemoryState } from './state';

const JPEG_SIGNATURE = 'ffd8ff';

function hasPhoto(submission: Submission, photoId: string): boolean {
  return (
    (submission.kind === 'tip' && submission.photoIds.includes(photoId)) ||
    submission.messages.some((message) => message.photoId === photoId)
  );
}

export function createMediaRoutes(state: MemoryState): Router {
  const router = Router();

  router.post('/media', multer().single('file'), (request, response) => {
    const uploaderToken = requireToken(state, request);
    const jpeg = request.file?.buffer;
    if (jpeg?.toString('hex', 0, 3) !== JPEG_SIGNATURE) {
      throw new ProblemError(415, 'unsupportedMediaType');
    }
    const upload: UploadedPhoto = { photoId: randomUUID() };
    state.photos.set(upload.photoId, { jpeg, uploaderToken });
    response.status(201).json(upload);
  });

  router.get('/media/:photoId', (request, response) => {
    const token = requireToken(state, request);
    const { photoId } = request.params;
    const photo = requireFound(state.photos.get(photoId));
    const parent = [...state.submissions.values()].find(({ submission }) =>
      hasPhoto(submission, photoId),
    );
    if (token !== (parent?.ownerToken ?? photo.uploaderToken))
      throw new ProblemError(404, 'notFound');
    response.type('image/jpeg').send(photo.jpeg);
  });

  return router;
}

import type {
  Alert,
  CrimeStat,
  PersonOfInterest,
  Profile,
  SocialChannel,
  Station,
  Submission,
  SubmissionMessage,
  SubmissionStatus,
} from '@qapha/api-types';
import { randomUUID } from 'node:crypto';

export interface StoredSubmission {
  submission: Submission;
  pin: string;
  ownerToken: string;
}

export type MemoryState = ReturnType<typeof createState>;

/** Everything that the server holds. Tests act as staff by changing it directly. */
export function createState() {
  return {
    tokens: new Set<string>(),
    submissions: new Map<string, StoredSubmission>(),
    photos: new Map<string, { jpeg: Buffer; uploaderToken: string }>(),
    wrongPinCountsByRef: new Map<string, number>(),
    profilesByToken: new Map<string, Profile>(),
    stations: [] as Station[],
    stats: [] as CrimeStat[],
    people: [] as PersonOfInterest[],
    alerts: [] as Alert[],
    socialChannels: [] as SocialChannel[],
  };
}

export function appendMessage(
  submission: Submission,
  fields: Pick<SubmissionMessage, 'id' | 'author' | 'body' | 'photoId'>,
): SubmissionMessage {
  const createdAt = new Date().toISOString();
  const message = { ...fields, parentId: submission.id, parentKind: submission.kind, createdAt };
  submission.messages.push(message);
  submission.updatedAt = createdAt;
  return message;
}

export function addStaffReply(submission: Submission, body: string) {
  appendMessage(submission, { id: randomUUID(), author: 'staff', body });
}

export function setStatus(submission: Submission, status: SubmissionStatus) {
  submission.status = status;
  submission.updatedAt = new Date().toISOString();
  submission.statusEvents.push({ status, createdAt: submission.updatedAt });
}

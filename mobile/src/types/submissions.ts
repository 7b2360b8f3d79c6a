import type {
  ComplaintType,
  NewComplaint,
  NewTipOff,
  Submission,
  SubmissionStatus,
  TipOffCategory,
} from '@qapha/api-types';

import type { Coordinates, PhotoDataUri } from './adapters';

export type SubmissionKind = Submission['kind'];

export interface PhotoAttachment {
  fileName: string;
  /** Set for a photo that was just picked. A stored photo is read from its encrypted file. */
  dataUri?: PhotoDataUri;
}

export interface TipOffFormValues {
  anonymous: boolean;
  category: TipOffCategory | null;
  description: string;
  incidentAt: string | null;
  location: Coordinates | null;
  suspectInfo: string;
  reporterName: string;
  reporterPhone: string;
  personOfInterestId: string | null;
  photos: PhotoAttachment[];
}

export interface ComplaintFormValues {
  stationId: string | null;
  incidentDate: string | null;
  type: ComplaintType | null;
  description: string;
  name: string;
  phone: string;
  email: string;
}

export interface UpdateFormValues {
  body: string;
  photos: PhotoAttachment[];
}

export type TipOffDraftKey = `tip.${string}`;
export type DraftKey = TipOffDraftKey | 'complaint' | `update.${string}`;
export type DraftValues = TipOffFormValues | ComplaintFormValues | UpdateFormValues;

export interface Drafts {
  complaint?: ComplaintFormValues;
  /** One draft per entry point: a linked person, a preset category, or `general`. */
  [key: TipOffDraftKey]: TipOffFormValues;
  /** One draft per submission id. */
  [key: `update.${string}`]: UpdateFormValues;
}

export type TipOffFields = Omit<NewTipOff, 'id' | 'photoIds'>;
export type ComplaintFields = Omit<NewComplaint, 'id'>;

export type QueuePayload =
  | { kind: 'tip'; fields: TipOffFields }
  | { kind: 'complaint'; fields: ComplaintFields }
  | { kind: 'update'; fields: { body: string } };

/** The result of validating a form. */
export interface QueueContent {
  payload: QueuePayload;
  photos: PhotoAttachment[];
}

export interface QueuedPhoto {
  fileName: string;
  /** Set once uploaded. */
  photoId?: string;
}

export interface Rejection {
  reason: 'invalid' | 'photo';
  fieldErrors?: Record<string, string>;
}

export interface QueueItem {
  /** The client-generated id by which the server recognises a replay. */
  id: string;
  /** The parent of an update; otherwise equal to `id`. */
  submissionId: string;
  createdAt: string;
  payload: QueuePayload;
  photos: QueuedPhoto[];
  /**
   * `waiting` and `frozen` items are sent automatically; a `frozen` one may already be on the
   * server, so its payload cannot change. `paused` and `rejected` items wait for the user.
   */
  status: 'waiting' | 'frozen' | 'paused' | 'rejected';
  rejection?: Rejection;
}

export type DeliveryState = 'sending' | 'waiting' | 'notSent';

/** In-memory state of the attempts to send one queue item. */
export interface SendProgress {
  isSending: boolean;
  failureCount: number;
  /** The latest failure happened during a photo upload. */
  hasUploadFailed: boolean;
  /** The upload in flight. */
  upload?: { fileName: string; fraction: number };
}

/** Kept in secure storage under the submission id. `pin` is set once the server has answered. */
export interface Credentials {
  token: string;
  pin?: string;
}

export interface LocalSubmission {
  id: string;
  kind: SubmissionKind;
  ref: string;
  status: SubmissionStatus;
  category?: TipOffCategory;
  isAnonymous: boolean;
  createdAt: string;
  refreshedAt?: number;
  replyCount: number;
  seenReplyCount: number;
  hasSeenReceipt: boolean;
  /** The server refuses this phone's token: it was recovered elsewhere, or deleted. */
  isDetached: boolean;
  /** Local copies of sent photos by photo id, so that viewing them costs no data. */
  photoFileNames: Record<string, string>;
}

export interface SubmissionData {
  drafts: Drafts;
  /** The draft for which the system photo picker is open. */
  pickerDraftKey?: DraftKey;
  queue: QueueItem[];
  submissions: LocalSubmission[];
  /** The latest server record by submission id. */
  threads: Record<string, Submission>;
}

import type { Submission, SubmissionMessage, SubmissionReceipt } from '@qapha/api-types';

import type {
  DraftKey,
  DraftValues,
  LocalSubmission,
  PhotoAttachment,
  QueueItem,
  SubmissionData,
} from '@/types/submissions';

// Pure transitions of `SubmissionData`. One that targets a missing record changes nothing, so a
// late response cannot restore something that the user removed.

export const EMPTY_SUBMISSION_DATA: SubmissionData = {
  drafts: {},
  queue: [],
  submissions: [],
  threads: {},
};

export function findQueueItem(data: SubmissionData, id?: string): QueueItem | undefined {
  return data.queue.find((item) => item.id === id);
}

export function findSubmission(data: SubmissionData, id: string): LocalSubmission | undefined {
  return data.submissions.find((submission) => submission.id === id);
}

export function countUnreadReplies({ replyCount, seenReplyCount }: LocalSubmission): number {
  return Math.max(0, replyCount - seenReplyCount);
}

export function canAddUpdate({ status, isDetached }: LocalSubmission): boolean {
  return status !== 'Closed' && !isDetached;
}

export function getDraftPhotos(values: DraftValues): PhotoAttachment[] {
  return 'photos' in values ? values.photos : [];
}

export function omitPhotoData(photos: PhotoAttachment[]): { fileName: string }[] {
  return photos.map(({ fileName }) => ({ fileName }));
}

export function setDraft(data: SubmissionData, key: DraftKey, values: DraftValues): SubmissionData {
  const isOrphan =
    key.startsWith('update.') && !data.submissions.some(({ id }) => key === `update.${id}`);
  if (isOrphan) return data;
  const draft = 'photos' in values ? { ...values, photos: omitPhotoData(values.photos) } : values;
  return { ...data, drafts: { ...data.drafts, [key]: draft } };
}

export function removeDraft(data: SubmissionData, key: DraftKey): SubmissionData {
  const drafts = { ...data.drafts };
  delete drafts[key];
  const pickerDraftKey = data.pickerDraftKey === key ? undefined : data.pickerDraftKey;
  return { ...data, drafts, pickerDraftKey };
}

export function updateQueueItem(
  data: SubmissionData,
  id: string,
  getChanges: (item: QueueItem) => Partial<QueueItem>,
): SubmissionData {
  return { ...data, queue: updateById(data.queue, id, getChanges) };
}

export function removeQueueItem(data: SubmissionData, id?: string): SubmissionData {
  return { ...data, queue: data.queue.filter((item) => item.id !== id) };
}

export function updateSubmission(
  data: SubmissionData,
  id: string,
  getChanges: (submission: LocalSubmission) => Partial<LocalSubmission>,
): SubmissionData {
  return { ...data, submissions: updateById(data.submissions, id, getChanges) };
}

/** Keeps the existing record when `submission.id` is already stored. */
export function addSubmission(data: SubmissionData, submission: LocalSubmission): SubmissionData {
  if (findSubmission(data, submission.id)) return data;
  return { ...data, submissions: [submission, ...data.submissions] };
}

/** Also removes the submission's thread, queued updates and update draft. */
export function removeSubmission(data: SubmissionData, id: string): SubmissionData {
  const threads = { ...data.threads };
  delete threads[id];
  return {
    ...removeDraft(data, `update.${id}`),
    queue: data.queue.filter((item) => item.submissionId !== id),
    submissions: data.submissions.filter((submission) => submission.id !== id),
    threads,
  };
}

export function setThread(data: SubmissionData, thread: Submission): SubmissionData {
  if (!findSubmission(data, thread.id)) return data;
  const threads = { ...data.threads, [thread.id]: thread };
  return updateSubmission({ ...data, threads }, thread.id, () => ({
    status: thread.status,
    replyCount: thread.messages.filter((message) => message.author === 'staff').length,
    refreshedAt: Date.now(),
    isDetached: false,
  }));
}

export function addRecoveredSubmission(data: SubmissionData, thread: Submission): SubmissionData {
  const tipOff = thread.kind === 'tip' ? thread : undefined;
  const submission = { ...createLocalSubmission(thread, tipOff), hasSeenReceipt: true };
  return setThread(addSubmission(data, submission), thread);
}

/** Replaces a queued tip-off or complaint with its record. */
export function completeSubmission(
  data: SubmissionData,
  item: QueueItem,
  receipt: SubmissionReceipt,
): SubmissionData {
  if (!findQueueItem(data, item.id)) return data;
  const tipOff = item.payload.kind === 'tip' ? item.payload.fields : undefined;
  return addSubmission(removeQueueItem(data, item.id), {
    ...createLocalSubmission({ ...receipt, createdAt: item.createdAt }, tipOff),
    photoFileNames: getPhotoFileNames(item),
  });
}

/** Moves a queued update into its thread. */
export function completeUpdate(
  data: SubmissionData,
  item: QueueItem,
  message: SubmissionMessage,
): SubmissionData {
  const threads = { ...data.threads };
  const thread = threads[item.submissionId];
  if (thread && !thread.messages.some(({ id }) => id === message.id)) {
    threads[thread.id] = { ...thread, messages: [...thread.messages, message] };
  }
  const dequeuedData = { ...removeQueueItem(data, item.id), threads };
  return updateSubmission(dequeuedData, item.submissionId, ({ photoFileNames }) => ({
    photoFileNames: { ...photoFileNames, ...getPhotoFileNames(item) },
  }));
}

/** Lists the names of the photo files and secrets that `data` refers to. */
export function listReferencedNames({ drafts, queue, submissions }: SubmissionData): string[] {
  const photos = [
    ...Object.values(drafts).flatMap(getDraftPhotos),
    ...queue.flatMap((item) => item.photos),
  ];
  return [
    ...photos.map((photo) => photo.fileName),
    ...queue.map((item) => item.submissionId),
    ...submissions.flatMap(({ id, photoFileNames }) => [id, ...Object.values(photoFileNames)]),
  ];
}

function createLocalSubmission(
  { id, ref, status, createdAt }: Pick<Submission, 'id' | 'ref' | 'status' | 'createdAt'>,
  tipOff?: { category: LocalSubmission['category']; anonymous: boolean },
): LocalSubmission {
  return {
    id,
    kind: tipOff ? 'tip' : 'complaint',
    ref,
    status,
    category: tipOff?.category,
    isAnonymous: tipOff?.anonymous ?? false,
    createdAt,
    replyCount: 0,
    seenReplyCount: 0,
    hasSeenReceipt: false,
    isDetached: false,
    photoFileNames: {},
  };
}

function getPhotoFileNames(item: QueueItem): Record<string, string> {
  return Object.fromEntries(item.photos.map(({ photoId, fileName }) => [photoId, fileName]));
}

function updateById<T extends { id: string }>(
  records: T[],
  id: string,
  getChanges: (record: T) => Partial<T>,
): T[] {
  return records.map((record) =>
    record.id === id ? { ...record, ...getChanges(record) } : record,
  );
}

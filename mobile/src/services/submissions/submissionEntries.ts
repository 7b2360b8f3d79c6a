import type { TipOffCategory } from '@qapha/api-types';

import { UNLISTED_CATEGORIES } from '@/config/submissionChoices';
import type {
  LocalSubmission,
  QueueItem,
  SubmissionData,
  SubmissionKind,
  TipOffDraftKey,
} from '@/types/submissions';

/** One row of My Submissions. It is a draft when it has neither `submission` nor `queueItem`. */
export interface SubmissionEntry {
  /** The submission id or the draft key. */
  id: string;
  kind: SubmissionKind;
  /** Omitted for a category that a row must not name. */
  category?: TipOffCategory;
  submission?: LocalSubmission;
  /** The unsent report, or the first unsent update of `submission`. */
  queueItem?: QueueItem;
}

export function isTipOffDraftKey(key: string): key is TipOffDraftKey {
  return key.startsWith('tip.');
}

/** Lists unsent reports, then drafts, then sent reports. */
export function listSubmissionEntries(data: SubmissionData): SubmissionEntry[] {
  return [...listQueuedEntries(data), ...listDraftEntries(data), ...listSentEntries(data)];
}

function listQueuedEntries({ queue }: SubmissionData): SubmissionEntry[] {
  const entries = queue.flatMap((queueItem) => {
    const { id, payload } = queueItem;
    if (payload.kind === 'update') return [];
    const category = payload.kind === 'tip' ? omitUnlisted(payload.fields.category) : undefined;
    return [{ id, kind: payload.kind, category, queueItem }];
  });
  return entries.reverse();
}

function listDraftEntries({ drafts }: SubmissionData): SubmissionEntry[] {
  const entries = Object.keys(drafts)
    .filter(isTipOffDraftKey)
    .map((id): SubmissionEntry => ({
      id,
      kind: 'tip',
      category: omitUnlisted(drafts[id]?.category),
    }));
  return drafts.complaint ? [...entries, { id: 'complaint', kind: 'complaint' }] : entries;
}

function listSentEntries({ submissions, queue }: SubmissionData): SubmissionEntry[] {
  return submissions.map((submission) => ({
    id: submission.id,
    kind: submission.kind,
    category: omitUnlisted(submission.category),
    submission,
    queueItem: queue.find((item) => item.submissionId === submission.id),
  }));
}

function omitUnlisted(category?: TipOffCategory | null): TipOffCategory | undefined {
  return category && !UNLISTED_CATEGORIES.includes(category) ? category : undefined;
}

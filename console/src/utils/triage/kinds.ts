import type { InboxItem, SubmissionKind, SubmissionStatus } from '@qapha/api-types';

import { toDateInput } from '@/utils/dates';
import { type Option, STATUS_LABELS } from '@/utils/labels';

interface KindDefinition {
  name: string;
  pluralName: string;
  path: string;
  countKey: 'tipOffs' | 'complaints';
  statuses: SubmissionStatus[];
  reopenedStatus: SubmissionStatus;
}

/** Everything in which the inbox for tip-offs differs from the inbox for complaints. */
export const KINDS: Record<SubmissionKind, KindDefinition> = {
  tip: {
    name: 'Tip-off',
    pluralName: 'Tip-offs',
    path: '/tip-offs',
    countKey: 'tipOffs',
    statuses: ['Received', 'UnderReview', 'Referred', 'Closed'],
    reopenedStatus: 'UnderReview',
  },
  complaint: {
    name: 'Complaint',
    pluralName: 'Complaints',
    path: '/complaints',
    countKey: 'complaints',
    statuses: ['Received', 'Assigned', 'Investigating', 'Resolved', 'Closed'],
    reopenedStatus: 'Investigating',
  },
};

export function getStatusOptions(kind: SubmissionKind): Option<SubmissionStatus>[] {
  return KINDS[kind].statuses.map((value) => ({ value, label: STATUS_LABELS[value] }));
}

type SubmissionKey = Pick<InboxItem, 'kind' | 'id'>;

export function getSubmissionPath({ kind, id }: SubmissionKey): string {
  return `${KINDS[kind].path}/${id}`;
}

export function getReferralSheetPath(submission: SubmissionKey, referralId: string): string {
  return `${getSubmissionPath(submission)}/referrals/${referralId}`;
}

/** The server records only the day on which a complainant acted, so that time is not shown. */
export function toCitizenTime(kind: SubmissionKind, timestamp: string): string {
  return kind === 'complaint' ? toDateInput(new Date(timestamp)) : timestamp;
}

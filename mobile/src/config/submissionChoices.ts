import type { ComplaintType, SubmissionStatus, TipOffCategory } from '@qapha/api-types';

import type { Tint } from '@/theme';
import type { IconName } from '@/types/icons';
import type { DeliveryState, SubmissionKind } from '@/types/submissions';

export const TIP_OFF_CATEGORIES: TipOffCategory[] = [
  'murder',
  'assault',
  'robbery',
  'burglary',
  'vehicleCrime',
  'drugs',
  'firearms',
  'gangActivity',
  'kidnapping',
  'sexualOffence',
  'familyViolence',
  'childAbuse',
  'fraud',
  'corruption',
  'policeMisconduct',
  'stockTheft',
  'personOfInterest',
  'other',
];

/**
 * Categories that a list row does not name. The last two are not sensitive; without them, an
 * unnamed row would itself reveal a sensitive report.
 */
export const UNLISTED_CATEGORIES: TipOffCategory[] = [
  'sexualOffence',
  'familyViolence',
  'childAbuse',
  'personOfInterest',
  'other',
];

export const COMPLAINT_TYPES: ComplaintType[] = [
  'rudeness',
  'delay',
  'refusedService',
  'corruption',
  'other',
];

export const STATUS_SEQUENCES: Record<SubmissionKind, SubmissionStatus[]> = {
  tip: ['Received', 'UnderReview', 'Referred', 'Closed'],
  complaint: ['Received', 'Assigned', 'Investigating', 'Resolved', 'Closed'],
};

/** A server status, or a state that exists only on the phone. */
export type DisplayStatus = SubmissionStatus | DeliveryState | 'draft' | 'detached';

export const STATUS_APPEARANCES: Record<DisplayStatus, { icon: IconName; tint: Tint }> = {
  Received: { icon: 'check', tint: 'green' },
  UnderReview: { icon: 'magnify', tint: 'blue' },
  Referred: { icon: 'share-outline', tint: 'violet' },
  Assigned: { icon: 'account-check-outline', tint: 'violet' },
  Investigating: { icon: 'magnify', tint: 'blue' },
  Resolved: { icon: 'check-all', tint: 'green' },
  Closed: { icon: 'lock-outline', tint: 'grey' },
  draft: { icon: 'pencil-outline', tint: 'grey' },
  sending: { icon: 'cloud-upload-outline', tint: 'blue' },
  waiting: { icon: 'clock-outline', tint: 'amber' },
  notSent: { icon: 'alert-circle-outline', tint: 'red' },
  detached: { icon: 'link-variant-off', tint: 'amber' },
};

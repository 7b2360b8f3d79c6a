import type { StaffSubmission } from '@qapha/api-types';

import { formatDateTime } from '@/utils/dates';

/**
 * Builds the text from which the operator edits a referral summary. It omits internal notes, and
 * the location, which may be the position of the reporter's phone.
 */
export function buildReferralSummary(submission: StaffSubmission): string {
  const incidentTime = submission.incidentAt ?? submission.incidentDate;
  const updates = submission.thread.filter(({ kind }) => kind === 'update');
  return [
    submission.description,
    incidentTime && `When: ${formatDateTime(incidentTime)}`,
    submission.suspectInfo && `Suspect: ${submission.suspectInfo}`,
    ...updates.map(({ body }) => `Update: ${body}`),
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function listPhotoIds({ photoIds, thread }: StaffSubmission): string[] {
  return [...photoIds, ...thread.flatMap(({ photoId }) => photoId ?? [])];
}

import type { CloseReason, InboxItem, InboxView, Priority, StaffSummary } from '@qapha/api-types';

import { CATEGORY_LABELS, COMPLAINT_TYPE_LABELS } from '@/utils/labels';

export const VIEW_LABELS: Record<InboxView, string> = {
  open: 'Open',
  mine: 'Mine',
  unassigned: 'Unassigned',
  updates: 'New updates',
  closed: 'Closed',
  all: 'All',
};

export const PRIORITY_LABELS: Record<Priority, string> = {
  urgent: 'Urgent',
  high: 'High',
  normal: 'Normal',
  low: 'Low',
};

export const CLOSE_REASON_LABELS: Record<CloseReason, string> = {
  actioned: 'Acted on',
  insufficientInformation: 'Not enough information',
  unfounded: 'Unfounded',
  duplicate: 'Duplicate',
  spam: 'Spam',
  other: 'Other',
};

/** Returns the label of a tip-off's category or of a complaint's type. */
export function getSubjectLabel({ category, type }: Pick<InboxItem, 'category' | 'type'>): string {
  return type ? COMPLAINT_TYPE_LABELS[type] : CATEGORY_LABELS[category ?? 'other'];
}

export function getStaffName(staff: StaffSummary, viewer: StaffSummary): string {
  return staff.id === viewer.id ? 'You' : staff.name;
}

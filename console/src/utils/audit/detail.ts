import type { AuditAction, AuditEntry } from '@qapha/api-types';

import { STATUS_LABELS } from '@/utils/labels';
import { ROLE_LABELS } from '@/utils/roles';
import { CLOSE_REASON_LABELS, PRIORITY_LABELS } from '@/utils/triage/labels';

/** The actions whose detail consists of enum values instead of free text. */
const VALUE_LABELS: Partial<Record<AuditAction, Record<string, string>>> = {
  statusChanged: { ...STATUS_LABELS, ...CLOSE_REASON_LABELS },
  priorityChanged: PRIORITY_LABELS,
  staffCreated: ROLE_LABELS,
};

/** Enough of a UUID to distinguish the photos of one record. */
const SHORT_ID_LENGTH = 6;

export function formatAuditDetail({ action, detail = '' }: AuditEntry): string {
  if (action === 'photoViewed') return `Photo ${detail.slice(0, SHORT_ID_LENGTH)}`;
  const labels = VALUE_LABELS[action];
  return labels ? detail.replace(/\w+/g, (value) => labels[value] ?? value) : detail;
}

import type { SubmissionStatus } from '@qapha/api-types';

import type { Tint } from '@/theme/colors';
import { STATUS_LABELS } from '@/utils/labels';

import { TintBadge } from './TintBadge';

const STATUS_TINTS: Record<SubmissionStatus, Tint> = {
  Received: 'gray',
  UnderReview: 'blue',
  Referred: 'violet',
  Assigned: 'blue',
  Investigating: 'violet',
  Resolved: 'green',
  Closed: 'gray',
};

interface StatusBadgeProps {
  status: SubmissionStatus;
}

export function StatusBadge({ status }: StatusBadgeProps) {
  return <TintBadge tint={STATUS_TINTS[status]}>{STATUS_LABELS[status]}</TintBadge>;
}

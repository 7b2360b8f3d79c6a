import type { AlertStatus, PushProgress, PushStatus } from '@qapha/api-types';

import { TintBadge } from '@/components/common/TintBadge';
import type { Tint } from '@/theme/colors';

const BADGES: Record<AlertStatus | PushStatus | 'retrying' | 'unsent', [string, Tint]> = {
  published: ['Published', 'green'],
  expired: ['Expired', 'gray'],
  withdrawn: ['Withdrawn', 'gray'],
  unsent: ['Not sent', 'gray'],
  sending: ['Sending', 'blue'],
  retrying: ['Retrying', 'amber'],
  completed: ['Finished', 'green'],
  cancelled: ['Stopped', 'gray'],
  failed: ['Failed', 'red'],
};

interface PublicationBadgeProps {
  status: keyof typeof BADGES;
}

export function PublicationBadge({ status }: PublicationBadgeProps) {
  const [label, tint] = BADGES[status];
  return <TintBadge tint={tint}>{label}</TintBadge>;
}

interface PushStatusBadgeProps {
  push?: PushProgress;
}

export function PushStatusBadge({ push }: PushStatusBadgeProps) {
  const isRetrying = push?.status === 'sending' && push.relayError;
  return <PublicationBadge status={isRetrying ? 'retrying' : (push?.status ?? 'unsent')} />;
}

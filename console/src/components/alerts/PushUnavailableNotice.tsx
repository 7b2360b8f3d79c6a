import { mdiBellOffOutline } from '@mdi/js';

import { Notice } from '@/components/common/Notice';

export function PushUnavailableNotice() {
  return (
    <Notice tint="amber" icon={mdiBellOffOutline}>
      Push is not configured on this server. Alerts appear in the app, but no phone is notified.
    </Notice>
  );
}

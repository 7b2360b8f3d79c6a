import { Switch } from '@mantine/core';

import { usePushReach } from '@/api/alerts';
import { formatCount } from '@/utils/text';

import { type AlertForm, toAudience } from './alertForm';
import { PushUnavailableNotice } from './PushUnavailableNotice';

interface NotifyFieldProps {
  form: AlertForm;
}

export function NotifyField({ form }: NotifyFieldProps) {
  const { data: reach } = usePushReach(toAudience(form.values));
  if (reach?.isConfigured === false) return <PushUnavailableNotice />;

  const recipients = reach ? formatCount(reach.recipientCount, 'phone') : 'the phones';
  return (
    <Switch
      label="Send a notification"
      description={`To ${recipients} that asked for this kind of alert in this region.`}
      {...form.getInputProps('notify', { type: 'checkbox' })}
    />
  );
}

import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { SocialChannel, SocialChannelInput } from '@qapha/api-types';

import { getFieldErrors } from '@/api/problem';
import { useSaveChannel } from '@/api/social';
import { FormDialog } from '@/components/common/FormDialog';
import { showSuccess } from '@/utils/notifications';
import { validateLength } from '@/utils/text';

interface ChannelDialogProps {
  /** Absent for a new channel. */
  channel?: SocialChannel;
  onClose: () => void;
}

function validateUrl(text: string): string | null {
  return /^https:\/\/\S+$/i.test(text.trim()) ? null : 'Enter an address that starts with https://';
}

export function ChannelDialog({ channel, onClose }: ChannelDialogProps) {
  const save = useSaveChannel(channel?.id);
  const form = useForm<SocialChannelInput>({
    initialValues: { platform: channel?.platform ?? '', handleUrl: channel?.handleUrl ?? '' },
    validate: { platform: validateLength(1, 40), handleUrl: validateUrl },
  });

  function saveChannel(input: SocialChannelInput) {
    save.mutate(input, {
      onSuccess: () => {
        showSuccess(channel ? 'Channel saved.' : 'Channel added.');
        onClose();
      },
      onError: (error) => form.setErrors(getFieldErrors(error)),
    });
  }

  return (
    <FormDialog
      title={channel ? 'Edit channel' : 'New channel'}
      submitLabel={channel ? 'Save changes' : 'Publish'}
      isDirty={form.isDirty()}
      mutation={save}
      onSubmit={form.onSubmit(saveChannel)}
      onClose={onClose}
    >
      <TextInput
        label="Platform"
        placeholder="Facebook"
        data-autofocus
        {...form.getInputProps('platform')}
      />
      <TextInput
        type="url"
        label="Address"
        description="The phone opens it in the platform’s app if that is installed."
        placeholder="https://"
        {...form.getInputProps('handleUrl')}
      />
    </FormDialog>
  );
}

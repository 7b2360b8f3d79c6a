import { Button, Group, PasswordInput, Text } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useState } from 'react';

import { useReplaceRecoveryCodes } from '@/api/account';
import { Dialog } from '@/components/common/Dialog';
import { FormDialog } from '@/components/common/FormDialog';
import { SectionCard } from '@/components/common/SectionCard';
import { TintBadge } from '@/components/common/TintBadge';
import { useSession } from '@/hooks/useSession';
import { formatCount } from '@/utils/text';

import { getPasswordFieldErrors } from './passwordErrors';
import { RecoveryCodeList } from './RecoveryCodeList';
import { TotpEnrolmentForm } from './TotpEnrolmentForm';

export function TotpCard() {
  const { hasTotp, recoveryCodeCount } = useSession();
  const [dialog, setDialog] = useState<'enrol' | 'replaceCodes' | null>(null);
  const [recoveryCodes, setRecoveryCodes] = useState<string[] | null>(null);

  function showRecoveryCodes(codes: string[]) {
    setDialog(null);
    setRecoveryCodes(codes);
  }

  return (
    <SectionCard
      title="Two-step sign-in"
      description="A code from your phone is needed as well as your password."
      actions={<TintBadge tint={hasTotp ? 'green' : 'amber'}>{hasTotp ? 'On' : 'Off'}</TintBadge>}
    >
      <Group justify="space-between">
        {hasTotp && <Text>{formatCount(recoveryCodeCount, 'recovery code')} left</Text>}
        <Button variant="default" onClick={() => setDialog(hasTotp ? 'replaceCodes' : 'enrol')}>
          {hasTotp ? 'Get new recovery codes' : 'Set up two-step sign-in'}
        </Button>
      </Group>
      {dialog === 'enrol' && (
        <Dialog title="Set up two-step sign-in" onClose={() => setDialog(null)}>
          <TotpEnrolmentForm onEnrolled={showRecoveryCodes} />
        </Dialog>
      )}
      {dialog === 'replaceCodes' && (
        <ReplaceCodesDialog onReplaced={showRecoveryCodes} onClose={() => setDialog(null)} />
      )}
      {recoveryCodes && (
        <Dialog
          title="Save your recovery codes"
          closeOnClickOutside={false}
          closeOnEscape={false}
          onClose={() => setRecoveryCodes(null)}
        >
          <RecoveryCodeList codes={recoveryCodes} onDone={() => setRecoveryCodes(null)} />
        </Dialog>
      )}
    </SectionCard>
  );
}

interface ReplaceCodesDialogProps {
  onReplaced: (codes: string[]) => void;
  onClose: () => void;
}

function ReplaceCodesDialog({ onReplaced, onClose }: ReplaceCodesDialogProps) {
  const replaceCodes = useReplaceRecoveryCodes();
  const form = useForm({
    initialValues: { currentPassword: '' },
    validate: { currentPassword: isNotEmpty('Enter your password.') },
  });

  const handleSubmit = form.onSubmit((confirmation) =>
    replaceCodes.mutate(confirmation, {
      onSuccess: ({ codes }) => onReplaced(codes),
      onError: (error) => form.setErrors(getPasswordFieldErrors(error)),
    }),
  );

  return (
    <FormDialog
      title="Get new recovery codes"
      submitLabel="Replace codes"
      mutation={replaceCodes}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Text>Your old recovery codes stop working. Your authenticator app keeps working.</Text>
      <PasswordInput
        label="Your password"
        autoComplete="current-password"
        data-autofocus
        {...form.getInputProps('currentPassword')}
      />
    </FormDialog>
  );
}

import { Button, Group, Paper, Skeleton, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { QRCodeSVG } from 'qrcode.react';

import { useConfirmTotp, useTotpEnrolment } from '@/api/account';
import { hasStatus } from '@/api/problem';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { QueryState } from '@/components/common/QueryState';

const QR_CODE_SIZE = 176;

interface TotpEnrolmentFormProps {
  onEnrolled: (recoveryCodes: string[]) => void;
}

export function TotpEnrolmentForm({ onEnrolled }: TotpEnrolmentFormProps) {
  const enrolment = useTotpEnrolment();
  const confirmTotp = useConfirmTotp();
  const form = useForm({
    initialValues: { code: '' },
    validate: {
      code: (code) => (/^\s*\d{3}\s?\d{3}\s*$/.test(code) ? null : 'Enter the 6 digits.'),
    },
    transformValues: ({ code }) => ({ code: code.replace(/\s/g, '') }),
  });

  const handleSubmit = form.onSubmit((confirmation) =>
    confirmTotp.mutate(confirmation, {
      onSuccess: ({ codes }) => onEnrolled(codes),
      onError: (error) => {
        if (hasStatus(error, 422))
          form.setFieldError('code', 'That code is not right. Try the next one.');
      },
    }),
  );

  return (
    <form noValidate onSubmit={handleSubmit}>
      <Stack gap="md">
        <Text>
          Scan this with an authenticator app on your phone, then type the code that it shows.
        </Text>
        <QueryState query={enrolment} skeleton={<Skeleton height={QR_CODE_SIZE} />}>
          {({ otpauthUrl, secret }) => (
            <Group wrap="nowrap" gap="lg">
              <Paper withBorder bg="white" p={4} display="flex" flex="none">
                <QRCodeSVG
                  value={otpauthUrl}
                  size={QR_CODE_SIZE}
                  marginSize={2}
                  title="QR code for your authenticator app"
                />
              </Paper>
              <div>
                <Text size="xs" c="dimmed" mb={4}>
                  Cannot scan it? Type this key:
                </Text>
                <Text component="code" ff="monospace" fw={600}>
                  {secret.match(/.{1,4}/g)?.join(' ')}
                </Text>
              </div>
            </Group>
          )}
        </QueryState>
        <TextInput
          label="6-digit code"
          inputMode="numeric"
          autoComplete="one-time-code"
          data-autofocus
          {...form.getInputProps('code')}
        />
        {!hasStatus(confirmTotp.error, 422) && <ErrorNotice error={confirmTotp.error} />}
        <Button type="submit" mt="xs" loading={confirmTotp.isPending}>
          Turn on two-step sign-in
        </Button>
      </Stack>
    </form>
  );
}

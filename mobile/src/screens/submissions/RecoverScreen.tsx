import { zodResolver } from '@hookform/resolvers/zod';
import type { RecoveryRequest } from '@qapha/api-types';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, View } from 'react-native';

import { Banner, Button, Text } from '@/components/common';
import { FormTextField } from '@/components/forms/FormTextField';
import { GuardedScreen } from '@/components/passcode/GuardedScreen';
import { useSubmissionSession } from '@/hooks/submissions/useSubmissionSession';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/types';
import { ApiError } from '@/services/api/ApiError';
import { getErrorMessage } from '@/services/api/errorMessage';
import {
  MAX_RECOVERY_ATTEMPT_COUNT,
  PIN_LENGTH,
  recoverySchema,
  REF_LENGTH,
} from '@/services/forms/recoveryForm';
import { recoverSubmission } from '@/services/submissions/threadSync';

const EXAMPLE_REF = 'TP7K2M9Q';

export function RecoverScreen({ navigation, route }: ScreenProps<'Recover'>) {
  const { t } = useTranslation('submissions');
  const { http } = useServices();
  const { repository } = useSubmissionSession();
  const scrollRef = useRef<ScrollView>(null);
  const form = useForm({
    resolver: zodResolver(recoverySchema),
    defaultValues: { reference: route.params?.reference ?? '', pin: '' },
  });
  const { mutate, error, isPending } = useMutation({
    mutationFn: (request: RecoveryRequest) => recoverSubmission(http, repository, request),
    // Fails at once while offline, and keeps no PIN in the mutation cache.
    networkMode: 'always',
    gcTime: 0,
  });

  const submitForm = form.handleSubmit(({ reference, pin }) => {
    if (isPending) return;
    Keyboard.dismiss();
    mutate(
      { ref: reference, pin },
      { onSuccess: (submissionId) => navigation.popTo('SubmissionDetail', { submissionId }) },
    );
  });

  function describeError(): string {
    if (error instanceof ApiError && error.code === 'wrongRefOrPin') {
      return t('recover.wrong', { attemptCount: MAX_RECOVERY_ATTEMPT_COUNT });
    }
    if (error instanceof ApiError && error.code === 'recoveryLocked' && error.retryAfterSeconds) {
      return t('recover.locked', { count: Math.ceil(error.retryAfterSeconds / 60) });
    }
    return getErrorMessage(error);
  }

  return (
    <FormProvider {...form}>
      <GuardedScreen
        title={t('recover.title')}
        footer={<Button label={t('recover.submit')} onPress={submitForm} isLoading={isPending} />}
        scrollRef={scrollRef}
      >
        <Text role="heading" variant="display">
          {t('recover.heading')}
        </Text>
        <Text color="textSecondary">{t('recover.message')}</Text>
        <FormTextField
          name="reference"
          label={t('receipt.reference')}
          placeholder={t('recover.referencePlaceholder', { example: EXAMPLE_REF })}
          invalidMessage={t('recover.referenceInvalid', {
            length: REF_LENGTH,
            example: EXAMPLE_REF,
          })}
          autoCapitalize="characters"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('pin')}
        />
        <FormTextField
          name="pin"
          label={t('receipt.pin')}
          placeholder={t('recover.pinPlaceholder', { length: PIN_LENGTH })}
          invalidMessage={t('recover.pinInvalid', { length: PIN_LENGTH })}
          inputMode="numeric"
          enterKeyHint="done"
          onSubmitEditing={() => void submitForm()}
        />
        {error && (
          <View onLayout={() => scrollRef.current?.scrollToEnd()}>
            <Banner tint="red" icon="alert-circle-outline" message={describeError()} />
          </View>
        )}
      </GuardedScreen>
    </FormProvider>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';

import { Button, Card, Icon, IconBox, Sheet, Text, TextField } from '@/components/common';
import { useProfileActions, useProfileContact } from '@/hooks/profile/useProfile';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { spacing } from '@/theme';
import { formatPhoneNumber } from '@/utils/formatPhoneNumber';
import { normalizePhoneNumber } from '@/utils/phoneNumber';
import { countCharacters } from '@/utils/text';

const MAX_NAME_LENGTH = 100;

const detailsSchema = z.object({
  name: z.string().check(z.refine((text) => countCharacters(text) <= MAX_NAME_LENGTH)),
  phone: z.string().check(z.refine((text) => !text.trim() || normalizePhoneNumber(text) !== null)),
});

/** The profile's name and phone number, and the sheet that edits them. */
export function ProfileDetails() {
  const { t } = useTranslation(['profile', 'common']);
  const contact = useProfileContact();
  const { updateProfile } = useProfileActions();
  const isCompactLayout = useIsCompactLayout();
  const [isEditing, setIsEditing] = useState(false);
  const phoneText = formatPhoneNumber(contact.phone ?? '');
  // The form outlives the sheet, so closing the sheet by accident keeps the typed text.
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(detailsSchema),
    values: { name: contact.name ?? '', phone: phoneText },
  });

  const saveDetails = handleSubmit(async ({ name, phone }) => {
    const isSaved = await updateProfile(() => ({
      displayName: name.trim() || undefined,
      phone: normalizePhoneNumber(phone) ?? undefined,
    }));
    if (isSaved) setIsEditing(false);
  });

  const title = contact.name ?? t('details.title');
  const subtitle = phoneText || t(contact.name ? 'details.noPhone' : 'details.empty');

  return (
    <>
      <Card
        isFeature
        label={[t('details.edit'), title, subtitle].join(', ')}
        onPress={() => setIsEditing(true)}
        style={styles.card}
      >
        {!isCompactLayout && <IconBox icon="account-outline" tint="brand" size={56} isRound />}
        <View style={styles.text}>
          <Text variant="header">{title}</Text>
          <Text variant="secondary">{subtitle}</Text>
        </View>
        <Icon name="pencil-outline" color="accent" />
      </Card>
      <Sheet
        isVisible={isEditing}
        title={t('details.title')}
        onClose={() => setIsEditing(false)}
        footer={<Button label={t('common:actions.save')} onPress={saveDetails} />}
      >
        <Text variant="secondary">{t('details.explanation')}</Text>
        <Controller
          control={control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('details.name')}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error && t('details.nameTooLong', { maxLength: MAX_NAME_LENGTH })}
              autoCapitalize="words"
              autoComplete="name"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus('phone')}
            />
          )}
        />
        <Controller
          control={control}
          name="phone"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('details.phone')}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error && t('details.phoneInvalid')}
              inputMode="tel"
              autoComplete="tel"
              enterKeyHint="done"
              onSubmitEditing={saveDetails}
            />
          )}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: 2 },
});

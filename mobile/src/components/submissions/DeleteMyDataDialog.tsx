import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dialog, Icon, Text } from '@/components/common';
import { useDeleteMyData } from '@/hooks/submissions/useDeleteMyData';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { spacing } from '@/theme';

const CONSEQUENCES = [
  { key: 'erased', icon: 'cellphone-remove' },
  { key: 'unsent', icon: 'clock-remove-outline' },
  { key: 'sent', icon: 'shield-check-outline' },
] as const;

interface DeleteMyDataDialogProps {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
}

export function DeleteMyDataDialog({ isVisible, onClose, title }: DeleteMyDataDialogProps) {
  const { t } = useTranslation('submissions');
  const deletion = useDeleteMyData();
  const isCompactLayout = useIsCompactLayout();
  return (
    <Dialog
      isVisible={isVisible}
      icon="trash-can-outline"
      title={title ?? t('deleteData.title')}
      confirmLabel={t('deleteData.confirm')}
      onConfirm={() => deletion.mutate(undefined, { onSettled: onClose })}
      onCancel={onClose}
      isLoading={deletion.isPending}
      isDestructive
    >
      {CONSEQUENCES.map(({ key, icon }) => (
        <View key={key} style={styles.row}>
          {!isCompactLayout && <Icon name={icon} color="textSecondary" />}
          <Text color="textSecondary" style={styles.text}>
            {t(`deleteData.${key}`)}
          </Text>
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});

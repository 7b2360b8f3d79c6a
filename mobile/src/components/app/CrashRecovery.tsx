import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, EmptyState } from '@/components/common';
import { HELPLINES } from '@/config/helplines';
import { createStyles, GUTTER } from '@/theme';
import { callNumber } from '@/utils/links';

interface CrashRecoveryProps {
  onRestart: () => void;
}

export function CrashRecovery({ onRestart }: CrashRecoveryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="restart-alert"
          tint="amber"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.restart'), onPress: onRestart }}
        />
        <Button
          variant="dangerTonal"
          icon="phone"
          label={t('callNumber', { number: HELPLINES.police })}
          onPress={() => callNumber(HELPLINES.police)}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: GUTTER },
}));

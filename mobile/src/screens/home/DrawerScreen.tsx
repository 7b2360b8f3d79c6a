import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Divider,
  IconButton,
  ListRow,
  SectionLabel,
  Text,
  useListContentStyle,
} from '@/components/common';
import { BrandMark } from '@/components/home/BrandMark';
import { HELPLINES } from '@/config/helplines';
import type { ScreenProps } from '@/navigation/types';
import { createStyles, radius, spacing } from '@/theme';
import { callNumber } from '@/utils/links';

const SECTIONS = [
  {
    id: 'reportsSection',
    items: [
      { routeName: 'MySubmissions', icon: 'text-box-outline' },
      { routeName: 'Recover', icon: 'backup-restore' },
    ],
  },
  {
    id: 'settingsSection',
    items: [
      { routeName: 'Language', icon: 'translate' },
      { routeName: 'Profile', icon: 'account-outline' },
      { routeName: 'Passcode', icon: 'lock-outline' },
      { routeName: 'Privacy', icon: 'incognito' },
    ],
  },
] as const;

export function DrawerScreen({ navigation }: ScreenProps<'Drawer'>) {
  const { t } = useTranslation(['home', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentStyle = useListContentStyle();

  return (
    <View style={styles.screen} onAccessibilityEscape={navigation.goBack}>
      <View style={[styles.panel, { paddingTop: insets.top }]}>
        <ScrollView contentContainerStyle={contentStyle}>
          <View style={styles.header}>
            <BrandMark />
            <View style={styles.fill}>
              <Text role="heading" variant="header">
                {t('common:appName')}
              </Text>
              <Text variant="secondary">{t('drawer.tagline')}</Text>
            </View>
            <IconButton
              icon="close"
              label={t('drawer.close')}
              onPress={navigation.goBack}
              style={styles.closeButton}
            />
          </View>
          {SECTIONS.map(({ id, items }) => (
            <View key={id}>
              <SectionLabel>{t(`drawer.${id}`)}</SectionLabel>
              {items.map(({ routeName, icon }) => (
                <ListRow
                  key={routeName}
                  title={t(`drawer.items.${routeName}`)}
                  icon={icon}
                  // Replacing the drawer makes Back return to Home.
                  onPress={() => navigation.replace(routeName)}
                />
              ))}
            </View>
          ))}
          <Divider />
          <ListRow
            title={t('drawer.callCrimeStop')}
            subtitle={HELPLINES.crimeStop}
            icon="phone-outline"
            tint="green"
            onPress={() => callNumber(HELPLINES.crimeStop)}
          />
          <View style={styles.footer}>
            <Text variant="caption">{t('drawer.disclaimer', { number: HELPLINES.police })}</Text>
            <Text variant="caption">
              {t('drawer.version', { version: Constants.expoConfig?.version })}
            </Text>
          </View>
        </ScrollView>
      </View>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => navigation.goBack()}
        style={styles.fill}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  panel: {
    width: '88%',
    maxWidth: 330,
    overflow: 'hidden',
    borderTopRightRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.xs,
  },
  closeButton: { marginHorizontal: -spacing.md },
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs },
}));

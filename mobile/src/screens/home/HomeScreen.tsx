import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LatestAlertBanner } from '@/components/alerts/LatestAlertBanner';
import { useListContentStyle } from '@/components/common';
import { HERO_OVERLAP, HomeHero } from '@/components/home/HomeHero';
import { ServiceTile } from '@/components/home/ServiceTile';
import { TipOffCard } from '@/components/home/TipOffCard';
import { MySubmissionsCard } from '@/components/submissions/MySubmissionsCard';
import type { ScreenProps } from '@/navigation/types';
import { createStyles, spacing } from '@/theme';

const TILES = [
  { routeName: 'StationFinder', icon: 'map-marker-radius-outline', tint: 'blue' },
  { routeName: 'People', icon: 'account-search-outline', tint: 'blue' },
  { routeName: 'Support', icon: 'hand-heart-outline', tint: 'violet' },
  { routeName: 'Alerts', icon: 'bell-outline', tint: 'amber' },
  { routeName: 'Statistics', icon: 'chart-bar', tint: 'blue' },
  { routeName: 'ComplaintForm', icon: 'message-alert-outline', tint: 'blue' },
  { routeName: 'Ehw', icon: 'heart-pulse', tint: 'green' },
  { routeName: 'Social', icon: 'share-variant-outline', tint: 'blue' },
] as const;

export function HomeScreen({ navigation, route }: ScreenProps<'Home'>) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentStyle = useListContentStyle();
  const isFocused = useIsFocused();
  // Someone is watching after a Quick exit, so Home reveals no report until the user has left it.
  const [isConcealed, setIsConcealed] = useState(route.params?.isQuickExit ?? false);
  if (isConcealed && !isFocused) setIsConcealed(false);

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView bounces={false}>
        <HomeHero onOpenMenu={() => navigation.navigate('Drawer')} />
        <View style={[contentStyle, styles.content]}>
          <TipOffCard onPress={() => navigation.navigate('TipOffForm')} />
          <LatestAlertBanner />
          <View style={styles.grid}>
            {TILES.map(({ routeName, icon, tint }) => (
              <ServiceTile
                key={routeName}
                label={t(`tiles.${routeName}`)}
                icon={icon}
                tint={tint}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </View>
          <MySubmissionsCard isConcealed={isConcealed} />
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  statusBarBackground: { backgroundColor: colors.brand },
  content: { marginTop: -HERO_OVERLAP, paddingTop: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
}));

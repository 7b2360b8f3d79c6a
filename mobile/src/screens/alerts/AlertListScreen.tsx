import { useTranslation } from 'react-i18next';

import { AlertCard } from '@/components/alerts/AlertCard';
import { EmptyState, IconButton, Screen, SkeletonList, StaleDataBanner } from '@/components/common';
import { PagedList } from '@/components/content/PagedList';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import type { ScreenProps } from '@/navigation/types';

/** Serves both routes, since EHW pages are alerts of another module. */
export function AlertListScreen({ navigation, route }: ScreenProps<'Alerts' | 'Ehw'>) {
  const { t } = useTranslation(['alerts', 'common']);
  const isEhw = route.name === 'Ehw';
  const module = isEhw ? 'ehw' : 'alert';
  const query = useAlerts(module);

  const settingsButton = (
    <IconButton
      icon="bell-cog-outline"
      label={t('notificationSettings')}
      onPress={() => navigation.navigate('Profile')}
    />
  );

  return (
    <Screen
      title={t(`${module}.title`)}
      headerAction={!isEhw && settingsButton}
      banner={<StaleDataBanner query={query} />}
      isScrollable={false}
    >
      <PagedList
        query={query}
        renderItem={(alert) => (
          <AlertCard
            alert={alert}
            onPress={() => navigation.navigate('AlertReader', { alertId: alert.id })}
          />
        )}
        skeleton={<SkeletonList imageSize={0} />}
        emptyState={
          <EmptyState
            icon={isEhw ? 'heart-pulse' : 'bell-check-outline'}
            tint="green"
            title={t(`${module}.emptyTitle`)}
            message={t(`${module}.emptyMessage`)}
            action={{ label: t('common:actions.checkAgain'), onPress: query.refetch }}
          />
        }
      />
    </Screen>
  );
}

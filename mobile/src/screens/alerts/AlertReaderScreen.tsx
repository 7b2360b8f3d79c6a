import { useTranslation } from 'react-i18next';

import { AlertArticle } from '@/components/alerts/AlertArticle';
import {
  Button,
  EmptyState,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonList,
  StaleDataBanner,
} from '@/components/common';
import { useAlert } from '@/hooks/alerts/useAlerts';
import type { ScreenProps } from '@/navigation/types';

export function AlertReaderScreen({ navigation, route }: ScreenProps<'AlertReader'>) {
  const { t } = useTranslation('alerts');
  const query = useAlert(route.params.alertId);
  const skeleton = (
    <>
      <Skeleton width="35%" height={24} />
      <Skeleton width="85%" height={32} />
      <SkeletonList rowCount={2} imageSize={0} />
    </>
  );
  const tipOffButton = (
    <Button
      label={t('reader.sendTipOff')}
      icon="shield-lock-outline"
      onPress={() => navigation.navigate('TipOffForm')}
    />
  );

  return (
    <Screen
      title={t(query.data?.module === 'ehw' ? 'ehw.title' : 'reader.title')}
      banner={<StaleDataBanner query={query} />}
      footer={query.data?.hasTipOffForm && tipOffButton}
    >
      <QueryContent query={query} skeleton={skeleton}>
        {(alert) =>
          alert ? (
            <AlertArticle alert={alert} />
          ) : (
            <EmptyState
              icon="bell-off-outline"
              title={t('ended.title')}
              message={t('ended.message')}
              action={{ label: t('ended.action'), onPress: () => navigation.popTo('Alerts') }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

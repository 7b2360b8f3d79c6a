import type { Alert } from '@qapha/api-types';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/common';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { useAlertSummary } from '@/hooks/alerts/useAlertSummary';
import { joinDetails } from '@/utils/text';

/** Renders nothing until there is an active alert, so Home never waits for the network. */
export function LatestAlertBanner() {
  // The public sync and notifications keep the list current, so the banner adds no requests.
  const latestAlert = useAlerts('alert', { staleTime: Infinity }).data?.[0];
  return latestAlert ? <AlertBanner alert={latestAlert} /> : null;
}

interface AlertBannerProps {
  alert: Alert;
}

function AlertBanner({ alert }: AlertBannerProps) {
  const navigation = useNavigation();
  const { icon, typeName, regionName, relativeTime } = useAlertSummary(alert);
  return (
    <Banner
      tint="amber"
      icon={icon}
      title={alert.title}
      message={joinDetails(typeName, regionName, relativeTime)}
      onPress={() => navigation.navigate('AlertReader', { alertId: alert.id })}
    />
  );
}

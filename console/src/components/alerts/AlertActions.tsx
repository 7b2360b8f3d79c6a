import type { StaffAlert } from '@qapha/api-types';

import { useSetAlertVisibility } from '@/api/alerts';
import { PublicationBadge } from '@/components/content/PublicationBadge';
import { VisibilityButton } from '@/components/content/VisibilityButton';

interface AlertActionsProps {
  alert: StaffAlert;
}

export function AlertActions({ alert }: AlertActionsProps) {
  const setVisibility = useSetAlertVisibility(alert.id);
  const isPage = alert.module !== 'alert';

  return (
    <>
      <PublicationBadge status={alert.status} />
      <VisibilityButton
        isActive={alert.status !== 'withdrawn'}
        noun={isPage ? 'page' : 'alert'}
        withdrawalEffect={
          isPage
            ? 'It leaves the app when each phone next connects.'
            : 'It leaves the app and a send in progress stops, but delivered notifications remain.'
        }
        mutation={setVisibility}
      />
    </>
  );
}

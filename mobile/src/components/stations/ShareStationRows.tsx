import type { Station } from '@qapha/api-types';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/common';
import { useAdapters } from '@/hooks/useServices';
import { formatPhoneNumber } from '@/utils/formatPhoneNumber';
import { createStationVCard } from '@/utils/stations/vCard';
import { showToast } from '@/utils/toast';

interface ShareStationRowsProps {
  station: Station;
}

export function ShareStationRows({ station }: ShareStationRowsProps) {
  const { t } = useTranslation('stations');
  const { sharing } = useAdapters();
  const title = `${station.name} (${t(`kinds.${station.kind}`)})`;

  function showFailure() {
    showToast({ type: 'error', message: t('share.failed') });
  }

  function shareText() {
    const lines = [
      title,
      station.address,
      ...station.phones.map(formatPhoneNumber),
      station.hours,
      t('share.position', { lat: station.lat.toFixed(5), lng: station.lng.toFixed(5) }),
    ];
    sharing.shareText({ title, message: lines.filter(Boolean).join('\n') }).catch(showFailure);
  }

  function shareContactCard() {
    const vCard = createStationVCard(station, title);
    sharing.shareContactCard({ title, vCard }).catch(showFailure);
  }

  return (
    <ListGroup>
      <ListRow
        icon="message-text-outline"
        title={t('share.text')}
        subtitle={t('share.textHint')}
        onPress={shareText}
      />
      <ListRow
        icon="card-account-phone-outline"
        title={t('share.contactCard')}
        subtitle={t('share.contactCardHint')}
        onPress={shareContactCard}
      />
    </ListGroup>
  );
}

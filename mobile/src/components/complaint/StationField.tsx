import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { FormSelect } from '@/components/forms/FormSelect';
import { useComplaintStations } from '@/hooks/stations/useComplaintStations';

export function StationField() {
  const { t } = useTranslation(['complaint', 'common']);
  const { data: stations, fetchStatus, refetch } = useComplaintStations();
  const isLoading = !stations && fetchStatus === 'fetching';
  const options = useMemo(
    () =>
      (stations ?? []).map(({ id, name, province }) => ({
        value: id,
        label: name,
        description: t(`common:provinces.${province}`),
      })),
    [stations, t],
  );

  return (
    <>
      <FormSelect
        name="stationId"
        label={t('station.label')}
        placeholder={t(isLoading ? 'station.loading' : 'station.placeholder')}
        requiredMessage={t('station.required')}
        options={options}
        isDisabled={!stations}
        isSearchable
      />
      {!stations && !isLoading && (
        <Banner
          tint="amber"
          icon="wifi-off"
          message={t('station.unavailable')}
          action={{ label: t('common:actions.retry'), onPress: refetch }}
          isAnnounced
        />
      )}
    </>
  );
}

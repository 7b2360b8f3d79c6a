import { Select } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';

import { getErrorMessage } from '@/api/problem';
import { usePublicStations } from '@/api/publicStations';
import { PROVINCE_LABELS } from '@/utils/labels';

import type { PersonValues } from './personForm';

const MAX_VISIBLE_OPTION_COUNT = 7;

interface StationFieldProps {
  form: UseFormReturnType<PersonValues>;
}

/** Choosing a station also fills in its province. */
export function StationField({ form }: StationFieldProps) {
  const { data: stations = [], error, isPending, refetch } = usePublicStations();
  const { stationId, stationName } = form.values;
  const options = stations.map(({ id, name, province }) => ({
    value: id,
    label: `${name}, ${PROVINCE_LABELS[province]}`,
  }));
  // The entry's own station is missing from the choices once it is retired.
  if (stationId && !stations.some(({ id }) => id === stationId)) {
    options.push({ value: stationId, label: stationName });
  }

  function selectStation(selectedId: string | null) {
    const station = stations.find(({ id }) => id === selectedId);
    if (!station) return;
    form.setFieldValue('stationId', station.id);
    form.setFieldValue('stationName', station.name);
    form.setFieldValue('province', station.province);
  }

  return (
    <Select
      label="Investigating station"
      placeholder="Type a station’s name"
      searchable
      selectFirstOptionOnChange
      allowDeselect={false}
      withScrollArea={false}
      comboboxProps={{ withinPortal: false }}
      limit={MAX_VISIBLE_OPTION_COUNT}
      nothingFoundMessage={isPending ? 'Loading…' : 'No station found. Add it under Stations.'}
      data={options}
      value={stationId || null}
      error={error ? getErrorMessage(error) : form.errors.stationId}
      onFocus={() => refetch()}
      onChange={selectStation}
    />
  );
}

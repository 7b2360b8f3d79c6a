import { Text } from '@mantine/core';

import { usePublicStations } from '@/api/publicStations';
import { type Coordinates, findNearestStation, formatCoordinates } from '@/utils/triage/location';

/** The console loads no map tiles, so a position is described by its nearest station. */
export function LocationText(position: Coordinates) {
  const nearest = findNearestStation(usePublicStations().data ?? [], position);

  return (
    <>
      <span style={{ userSelect: 'all' }}>{formatCoordinates(position)}</span>
      {nearest && (
        <Text size="xs" c="dimmed">
          {nearest.distanceKm.toFixed(1)} km from {nearest.station.name}
        </Text>
      )}
    </>
  );
}

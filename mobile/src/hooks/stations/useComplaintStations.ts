import type { ComplaintStation } from '@qapha/api-types';
import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/components/common';
import { useServices } from '@/hooks/useServices';
import { createComplaintStationsQuery } from '@/services/api/stations';

import { useStationDirectory } from './useStations';

/** Reads the cached directory. Until there is one, it fetches the smaller list of names. */
export function useComplaintStations(): QueryState<ComplaintStation[]> {
  const { http } = useServices();
  const directory = useStationDirectory();
  const query = useQuery({ ...createComplaintStationsQuery(http), enabled: !directory.data });
  return directory.data ? directory : { ...query, data: query.data?.items };
}

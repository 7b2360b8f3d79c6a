import type { ComplaintStation, Station } from '@qapha/api-types';
import type { AxiosInstance } from 'axios';

import type { ListPage } from './pagedQuery';
import { createPublicQuery } from './publicQuery';

export function createStationDirectoryQuery(http: AxiosInstance) {
  return createPublicQuery<ListPage<Station>>(http, ['stations', 'directory'], '/stations');
}

export function createStationSearchQuery(http: AxiosInstance, searchText: string) {
  return createPublicQuery<ListPage<Station>>(
    http,
    ['stations', 'search', searchText],
    '/stations',
    { q: searchText },
    { isPersisted: false },
  );
}

/** Not persisted, because a cache entry would reveal that the complaint form was opened. */
export function createComplaintStationsQuery(http: AxiosInstance) {
  return createPublicQuery<ListPage<ComplaintStation>>(
    http,
    ['complaintStations'],
    '/complaint-stations',
    undefined,
    { isPersisted: false },
  );
}

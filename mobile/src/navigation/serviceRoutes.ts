import type { StationKind } from '@qapha/api-types';

import { AlertListScreen } from '@/screens/alerts/AlertListScreen';
import { AlertReaderScreen } from '@/screens/alerts/AlertReaderScreen';
import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { PersonDetailScreen } from '@/screens/people/PersonDetailScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { SocialScreen } from '@/screens/social/SocialScreen';
import { StationDetailScreen } from '@/screens/stations/StationDetailScreen';
import { StationFinderScreen } from '@/screens/stations/StationFinderScreen';
import { StatisticsScreen } from '@/screens/statistics/StatisticsScreen';
import type { StationResult } from '@/utils/stations/stationResults';

import type { RouteTable } from './types';

export type ServiceParamList = {
  StationFinder: { filter?: StationKind } | undefined;
  /** Takes the record, because a search result may be newer than the cached directory. */
  StationDetail: StationResult;
  Statistics: undefined;
  People: undefined;
  PersonDetail: { personId: string };
  Alerts: undefined;
  AlertReader: { alertId: string };
  Ehw: undefined;
  Social: undefined;
  Profile: undefined;
};

export const serviceRoutes: RouteTable<ServiceParamList> = {
  StationFinder: { component: StationFinderScreen },
  StationDetail: { component: StationDetailScreen },
  Statistics: { component: StatisticsScreen },
  People: { component: PeopleScreen },
  PersonDetail: { component: PersonDetailScreen },
  Alerts: { component: AlertListScreen },
  AlertReader: { component: AlertReaderScreen },
  Ehw: { component: AlertListScreen },
  Social: { component: SocialScreen },
  Profile: { component: ProfileScreen },
};

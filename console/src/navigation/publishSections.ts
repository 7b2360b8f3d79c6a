import {
  mdiAccountSearchOutline,
  mdiBellOutline,
  mdiChartBar,
  mdiMapMarkerRadiusOutline,
  mdiShareVariantOutline,
  mdiTextBoxOutline,
} from '@mdi/js';

import { PUBLISHING_ROLES, TIP_OFF_ROLES } from '@/utils/roles';

import { createLazyRoute, type Section } from './section';

export const PUBLISH_SECTIONS: Section[] = [
  {
    path: '/alerts',
    label: 'Alerts',
    icon: mdiBellOutline,
    roles: PUBLISHING_ROLES,
    routes: [
      createLazyRoute('', async () => (await import('@/pages/alerts/AlertsPage')).AlertsPage),
      createLazyRoute('new', async () => (await import('@/pages/alerts/AlertPage')).NewAlertPage),
      createLazyRoute(':id', async () => (await import('@/pages/alerts/AlertPage')).AlertPage),
    ],
  },
  {
    path: '/people',
    label: 'People of interest',
    icon: mdiAccountSearchOutline,
    roles: [...PUBLISHING_ROLES, ...TIP_OFF_ROLES],
    routes: [
      createLazyRoute('', async () => (await import('@/pages/people/PeoplePage')).PeoplePage),
      createLazyRoute('new', async () => (await import('@/pages/people/PersonPage')).NewPersonPage),
      createLazyRoute(':id', async () => (await import('@/pages/people/PersonPage')).PersonPage),
    ],
  },
  {
    path: '/stations',
    label: 'Stations',
    icon: mdiMapMarkerRadiusOutline,
    roles: PUBLISHING_ROLES,
    routes: [
      createLazyRoute('', async () => (await import('@/pages/stations/StationsPage')).StationsPage),
      createLazyRoute(
        'import',
        async () => (await import('@/pages/import/ImportPage')).StationImportPage,
      ),
    ],
  },
  {
    path: '/statistics',
    label: 'Statistics',
    icon: mdiChartBar,
    roles: PUBLISHING_ROLES,
    routes: [
      createLazyRoute(
        '',
        async () => (await import('@/pages/stats/StatisticsPage')).StatisticsPage,
      ),
      createLazyRoute(
        'import',
        async () => (await import('@/pages/import/ImportPage')).StatisticsImportPage,
      ),
    ],
  },
  {
    path: '/pages',
    label: 'EHW and GBV pages',
    icon: mdiTextBoxOutline,
    roles: PUBLISHING_ROLES,
    routes: [
      createLazyRoute(
        '',
        async () => (await import('@/pages/contentPages/ContentListPage')).ContentListPage,
      ),
      createLazyRoute(
        'new',
        async () => (await import('@/pages/contentPages/ContentPage')).NewContentPage,
      ),
      createLazyRoute(
        ':id',
        async () => (await import('@/pages/contentPages/ContentPage')).ContentPage,
      ),
    ],
  },
  {
    path: '/social',
    label: 'Social channels',
    icon: mdiShareVariantOutline,
    roles: PUBLISHING_ROLES,
    routes: [
      createLazyRoute('', async () => (await import('@/pages/social/SocialPage')).SocialPage),
    ],
  },
];

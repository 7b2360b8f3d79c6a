import {
  mdiAccountSearchOutline,
  mdiBellOutline,
  mdiChartBar,
  mdiMapMarkerRadiusOutline,
  mdiShareVariantOutline,
  mdiTextBoxOutline,
} from '@mdi/js';

import { PUBLISHING_ROLES } from '@/utils/roles';

import { createLazyRoute, type Section } from './section';

export const PUBLISH_SECTIONS: Section[] = [
  {
    path: '/alerts',
    label: 'Alerts',
    icon: mdiBellOutline,
    roles: PUBLISHING_ROLES,
    routes: [],
  },
  {
    path: '/people',
    label: 'People of interest',
    icon: mdiAccountSearchOutline,
    roles: PUBLISHING_ROLES,
    routes: [],
  },
  {
    path: '/stations',
    label: 'Stations',
    icon: mdiMapMarkerRadiusOutline,
    roles: PUBLISHING_ROLES,
    routes: [],
  },
  {
    path: '/statistics',
    label: 'Statistics',
    icon: mdiChartBar,
    roles: PUBLISHING_ROLES,
    routes: [],
  },
  {
    path: '/pages',
    label: 'EHW and GBV pages',
    icon: mdiTextBoxOutline,
    roles: PUBLISHING_ROLES,
    routes: [],
  },
  {
    path: '/social',
    label: 'Social channels',
    icon: mdiShareVariantOutline,
    roles: PUBLISHING_ROLES,
    routes: [],
  },
];

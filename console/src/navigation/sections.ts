import {
  mdiAccountGroupOutline,
  mdiArchiveClockOutline,
  mdiHistory,
  mdiInboxOutline,
  mdiMessageAlertOutline,
  mdiMessageTextOutline,
  mdiViewDashboardOutline,
} from '@mdi/js';

import { COMPLAINT_ROLES, TIP_OFF_ROLES } from '@/utils/roles';

import { PUBLISH_SECTIONS } from './publishSections';
import { createLazyRoute, type Section } from './section';

function createReferralSheetRoute() {
  return createLazyRoute(
    ':id/referrals/:referralId',
    async () => (await import('@/pages/referral/ReferralSheetPage')).ReferralSheetPage,
  );
}

const TRIAGE_SECTIONS: Section[] = [
  {
    path: '/tip-offs',
    label: 'Tip-offs',
    icon: mdiInboxOutline,
    roles: TIP_OFF_ROLES,
    countKey: 'tipOffs',
    routes: [
      createLazyRoute(
        ':id?',
        async () => (await import('@/pages/inbox/InboxPage')).TipOffInboxPage,
      ),
      createReferralSheetRoute(),
    ],
  },
  {
    path: '/complaints',
    label: 'Complaints',
    icon: mdiMessageAlertOutline,
    roles: COMPLAINT_ROLES,
    countKey: 'complaints',
    routes: [
      createLazyRoute(
        ':id?',
        async () => (await import('@/pages/inbox/InboxPage')).ComplaintInboxPage,
      ),
      createReferralSheetRoute(),
    ],
  },
  {
    path: '/overview',
    label: 'Overview',
    icon: mdiViewDashboardOutline,
    roles: TIP_OFF_ROLES,
    routes: [
      createLazyRoute('', async () => (await import('@/pages/overview/OverviewPage')).OverviewPage),
    ],
  },
];

const MANAGE_SECTIONS: Section[] = [
  {
    path: '/templates',
    label: 'Reply templates',
    icon: mdiMessageTextOutline,
    roles: TIP_OFF_ROLES,
    routes: [
      createLazyRoute(
        '',
        async () => (await import('@/pages/templates/ReplyTemplatesPage')).ReplyTemplatesPage,
      ),
    ],
  },
  {
    path: '/staff',
    label: 'Staff',
    icon: mdiAccountGroupOutline,
    roles: ['admin'],
    routes: [createLazyRoute('', async () => (await import('@/pages/staff/StaffPage')).StaffPage)],
  },
  {
    path: '/audit',
    label: 'Audit log',
    icon: mdiHistory,
    roles: ['admin'],
    routes: [
      createLazyRoute('', async () => (await import('@/pages/audit/AuditLogPage')).AuditLogPage),
    ],
  },
  {
    path: '/retention',
    label: 'Retention',
    icon: mdiArchiveClockOutline,
    roles: ['admin'],
    routes: [
      createLazyRoute(
        '',
        async () => (await import('@/pages/retention/RetentionPage')).RetentionPage,
      ),
    ],
  },
];

export const SECTION_GROUPS: { heading?: string; sections: Section[] }[] = [
  { sections: TRIAGE_SECTIONS },
  { heading: 'Publish', sections: PUBLISH_SECTIONS },
  { heading: 'Manage', sections: MANAGE_SECTIONS },
];

export const SECTIONS = SECTION_GROUPS.flatMap((group) => group.sections);

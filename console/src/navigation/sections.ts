import {
  mdiAccountGroupOutline,
  mdiArchiveClockOutline,
  mdiHistory,
  mdiInboxOutline,
  mdiMessageAlertOutline,
  mdiMessageTextOutline,
  mdiViewDashboardOutline,
} from '@mdi/js';
import type { StaffRole } from '@qapha/api-types';

import { COMPLAINT_ROLES, PUBLISHING_ROLES, TIP_OFF_ROLES } from '@/utils/roles';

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

export const SECTIONS = [...TRIAGE_SECTIONS, ...PUBLISH_SECTIONS, ...MANAGE_SECTIONS];

/** Returns the sidebar's groups, with only the sections that `role` may open. */
export function listSectionGroups(role: StaffRole): { heading?: string; sections: Section[] }[] {
  const groups = [
    { sections: TRIAGE_SECTIONS },
    {
      heading: PUBLISHING_ROLES.includes(role) ? 'Publish' : 'Look up',
      sections: PUBLISH_SECTIONS,
    },
    { heading: 'Manage', sections: MANAGE_SECTIONS },
  ];
  return groups
    .map(({ heading, sections }) => ({
      heading,
      sections: sections.filter(({ roles }) => roles.includes(role)),
    }))
    .filter(({ sections }) => sections.length > 0);
}

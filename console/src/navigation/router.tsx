import type { StaffRole } from '@qapha/api-types';
import { createBrowserRouter, Navigate, Outlet } from 'react-router';

import { SessionGate } from '@/components/shell/SessionGate';
import { SplashScreen } from '@/components/shell/SplashScreen';
import { useSession } from '@/hooks/useSession';
import { CrashPage } from '@/pages/CrashPage';
import { NotFoundPage } from '@/pages/NotFoundPage';

import { createLazyRoute } from './section';
import { SECTIONS } from './sections';

function FirstSectionRedirect() {
  const { role } = useSession();
  const section = SECTIONS.find(({ roles }) => roles.includes(role));
  return <Navigate to={section?.path ?? '/account'} replace />;
}

interface RoleGuardProps {
  roles: StaffRole[];
}

function RoleGuard({ roles }: RoleGuardProps) {
  const { role } = useSession();
  return roles.includes(role) ? <Outlet /> : <NotFoundPage />;
}

export const router = createBrowserRouter(
  [
    {
      Component: SessionGate,
      HydrateFallback: SplashScreen,
      ErrorBoundary: CrashPage,
      children: [
        { index: true, Component: FirstSectionRedirect },
        ...SECTIONS.map(({ path, roles, routes }) => ({
          path,
          element: <RoleGuard roles={roles} />,
          children: routes,
        })),
        createLazyRoute(
          '/account',
          async () => (await import('@/pages/account/AccountPage')).AccountPage,
        ),
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: '/console' },
);

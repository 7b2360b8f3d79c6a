import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { PrivacyCover, PrivateScreenContext } from '@/components/common/PrivacyCover';
import { SupportFlowContext } from '@/hooks/useIsSupportFlow';
import { useServices } from '@/hooks/useServices';

interface ScreenScopeProps {
  children: ReactNode;
}

/** An allowlist, so that a new screen is hidden from the app switcher by default. */
const PUBLIC_ROUTE_NAMES: string[] = [
  'Home',
  'Drawer',
  'Language',
  'Privacy',
  'StationFinder',
  'StationDetail',
  'Statistics',
  'People',
  'PersonDetail',
  'Alerts',
  'AlertReader',
  'Ehw',
  'Social',
];

/** Gives each screen the privacy properties of the stack that it was opened on. */
export function ScreenScope({ children }: ScreenScopeProps) {
  const navigation = useNavigation();
  const { acquireScreenProtection } = useServices();
  // Read once: after Quick exit empties the stack, an unmounting form must still see itself in the
  // support flow, or it would save a draft.
  const [routeNames] = useState(() => navigation.getState()?.routes.map(({ name }) => name) ?? []);
  const isPrivate = routeNames.some((name) => !PUBLIC_ROUTE_NAMES.includes(name));
  useEffect(
    () => (isPrivate ? acquireScreenProtection() : undefined),
    [isPrivate, acquireScreenProtection],
  );

  return (
    <SupportFlowContext value={routeNames.includes('Support')}>
      <PrivateScreenContext value={isPrivate}>
        <Portal.Host>{children}</Portal.Host>
        <PrivacyCover />
      </PrivateScreenContext>
    </SupportFlowContext>
  );
}

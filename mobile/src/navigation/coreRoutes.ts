import { DrawerScreen } from '@/screens/home/DrawerScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LanguageScreen } from '@/screens/language/LanguageScreen';
import { PrivacyScreen } from '@/screens/privacy/PrivacyScreen';
import { HelplinesScreen } from '@/screens/support/HelplinesScreen';
import { SupportScreen } from '@/screens/support/SupportScreen';

import { drawerOptions } from './drawerOptions';
import type { RouteTable } from './types';

export type CoreParamList = {
  Home: { isQuickExit: true } | undefined;
  Drawer: undefined;
  Language: undefined;
  Support: undefined;
  Helplines: undefined;
  Privacy: undefined;
};

export const coreRoutes: RouteTable<CoreParamList> = {
  // Home is entered only at launch and by Quick exit, which must not animate.
  Home: { component: HomeScreen, options: { animation: 'none' } },
  Drawer: { component: DrawerScreen, options: drawerOptions },
  Language: { component: LanguageScreen },
  Support: { component: SupportScreen },
  Helplines: { component: HelplinesScreen },
  Privacy: { component: PrivacyScreen },
};

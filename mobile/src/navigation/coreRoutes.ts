import { HomeScreen } from '@/screens/home/HomeScreen';

import type { RouteTable } from './types';

export type CoreParamList = {
  Home: undefined;
};

export const coreRoutes: RouteTable<CoreParamList> = {
  // Home is entered only at launch and by Quick exit, which must not animate.
  Home: { component: HomeScreen, options: { animation: 'none' } },
};

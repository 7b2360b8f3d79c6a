import type { RouteTable } from './types';

export type ServiceParamList = Record<never, undefined>;

export const serviceRoutes: RouteTable<ServiceParamList> = {};

import type { RouteTable } from './types';

export type SubmissionParamList = Record<never, undefined>;

export const submissionRoutes: RouteTable<SubmissionParamList> = {};

import type { InboxSummary, StaffRole } from '@qapha/api-types';
import type { ComponentType } from 'react';
import type { RouteObject } from 'react-router';

/** One sidebar entry with the routes below its path. */
export interface Section {
  path: string;
  label: string;
  icon: string;
  roles: StaffRole[];
  routes: RouteObject[];
  /** The counts of which the sidebar shows the open one. */
  countKey?: keyof Pick<InboxSummary, 'tipOffs' | 'complaints'>;
}

/** Creates a route whose page is downloaded on first use. `path` is relative to its section. */
export function createLazyRoute(path: string, loadPage: () => Promise<ComponentType>): RouteObject {
  // The object form of `lazy` renders nothing when the download fails, instead of the error page.
  return { path, lazy: async () => ({ Component: await loadPage() }) };
}

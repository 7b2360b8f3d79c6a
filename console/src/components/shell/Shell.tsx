import { Outlet } from 'react-router';

import { useActivityReporting } from '@/hooks/useActivityReporting';

import classes from './Shell.module.css';
import { Sidebar } from './Sidebar';

export function Shell() {
  useActivityReporting();

  return (
    <div className={classes.shell}>
      <a href="#content" className={classes.skipLink}>
        Skip to content
      </a>
      <Sidebar />
      <main id="content" tabIndex={-1} className={classes.content}>
        <Outlet />
      </main>
    </div>
  );
}

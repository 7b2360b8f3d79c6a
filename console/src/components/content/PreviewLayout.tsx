import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';

import classes from './PreviewLayout.module.css';

interface PreviewLayoutProps {
  preview: ReactNode;
  children: ReactNode;
}

/** A column of `children` beside a `preview` that stays in view, or above it in a narrow window. */
export function PreviewLayout({ preview, children }: PreviewLayoutProps) {
  return (
    <div className={classes.layout}>
      <Stack gap="lg" className={classes.content}>
        {children}
      </Stack>
      <div className={classes.preview}>{preview}</div>
    </div>
  );
}

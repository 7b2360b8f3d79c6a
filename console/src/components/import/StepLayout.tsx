import { Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

import { type Step, StepIndicator } from './StepIndicator';
import classes from './StepLayout.module.css';

interface StepLayoutProps {
  /** Undefined once every step is complete. */
  step?: Step;
  /** Buttons that stay in view below a long table. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The button that opened a step is gone, so the focus and the scroll position move to its top. */
function focusStep(element: HTMLDivElement | null) {
  element?.focus();
}

export function StepLayout({ step, actions, children }: StepLayoutProps) {
  return (
    <Stack gap="lg" className={classes.step}>
      <div key={step} ref={focusStep} tabIndex={-1} className={classes.start}>
        <StepIndicator currentStep={step} />
      </div>
      {children}
      {actions && (
        <Group justify="flex-end" gap="sm" className={classes.actions}>
          {actions}
        </Group>
      )}
    </Stack>
  );
}

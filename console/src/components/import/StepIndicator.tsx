import { VisuallyHidden } from '@mantine/core';
import { mdiCheck } from '@mdi/js';

import { Icon } from '@/components/common/Icon';

import classes from './StepIndicator.module.css';

const STEPS = ['File', 'Columns', 'Preview', 'Import'] as const;

export type Step = (typeof STEPS)[number];

interface StepIndicatorProps {
  /** Undefined once every step is complete. */
  currentStep?: Step;
}

export function StepIndicator({ currentStep }: StepIndicatorProps) {
  const currentIndex = currentStep ? STEPS.indexOf(currentStep) : STEPS.length;

  return (
    <ol aria-label="Steps" className={classes.steps}>
      {STEPS.map((step, index) => (
        <li
          key={step}
          className={classes.step}
          aria-current={index === currentIndex ? 'step' : undefined}
          data-complete={index < currentIndex || undefined}
        >
          <span className={classes.marker} aria-hidden>
            {index < currentIndex ? <Icon path={mdiCheck} size={16} /> : index + 1}
          </span>
          {step}
          {index < currentIndex && <VisuallyHidden>, complete</VisuallyHidden>}
        </li>
      ))}
    </ol>
  );
}

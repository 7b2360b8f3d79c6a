import { Group, UnstyledButton } from '@mantine/core';

import type { Option } from '@/utils/labels';

import classes from './PillGroup.module.css';

interface PillGroupProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A row of pills of which one is selected. */
export function PillGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PillGroupProps<Value>) {
  return (
    <Group role="group" aria-label={label} gap={6}>
      {options.map((option) => (
        <UnstyledButton
          key={option.value}
          className={classes.pill}
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </UnstyledButton>
      ))}
    </Group>
  );
}

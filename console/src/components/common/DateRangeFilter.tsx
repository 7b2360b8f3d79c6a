import { Group, Text } from '@mantine/core';

import { DateFilterInput } from './DateFilterInput';

interface PartialRange {
  from?: string;
  to?: string;
}

interface DateRangeFilterProps {
  range: PartialRange;
  isRequired?: boolean;
  /** Called with only the end that changed. */
  onChange: (change: PartialRange) => void;
}

export function DateRangeFilter({ range, isRequired, onChange }: DateRangeFilterProps) {
  return (
    <Group gap="xs" wrap="nowrap">
      <DateFilterInput
        aria-label="First day"
        required={isRequired}
        value={range.from}
        onChange={(from) => onChange({ from })}
      />
      <Text size="sm" c="dimmed">
        to
      </Text>
      <DateFilterInput
        aria-label="Last day"
        required={isRequired}
        value={range.to}
        onChange={(to) => onChange({ to })}
      />
    </Group>
  );
}

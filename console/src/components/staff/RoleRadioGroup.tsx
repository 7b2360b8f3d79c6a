import { Radio, type RadioGroupProps, Stack } from '@mantine/core';

import { toOptions } from '@/utils/labels';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '@/utils/roles';

export function RoleRadioGroup(groupProps: Omit<RadioGroupProps, 'children'>) {
  return (
    <Radio.Group label="Role" {...groupProps}>
      <Stack gap="sm" mt={6}>
        {toOptions(ROLE_LABELS).map((option) => (
          <Radio key={option.value} {...option} description={ROLE_DESCRIPTIONS[option.value]} />
        ))}
      </Stack>
    </Radio.Group>
  );
}

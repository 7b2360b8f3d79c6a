import { Group, TextInput, type TextInputProps } from '@mantine/core';

import { toDateInput } from '@/utils/dates';
import type { PublicationValues } from '@/utils/stats/publication';

interface PublicationFieldsProps {
  getInputProps: (field: keyof PublicationValues) => TextInputProps;
}

export function PublicationFields({ getInputProps }: PublicationFieldsProps) {
  return (
    <Group align="flex-start" wrap="nowrap">
      <TextInput
        label="Source"
        description="The app shows it under the chart."
        flex={1}
        {...getInputProps('source')}
      />
      <TextInput
        label="Publication date"
        type="date"
        w={190}
        max={toDateInput(new Date())}
        {...getInputProps('publishedAt')}
      />
    </Group>
  );
}

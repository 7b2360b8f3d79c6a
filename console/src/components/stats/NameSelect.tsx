import { Select } from '@mantine/core';

/** There are over a thousand stations; typing narrows them. */
const MAX_RENDERED_OPTIONS = 100;

interface NameSelectProps {
  label: string;
  /** Undefined while loading. */
  names: string[] | undefined;
  value: string | undefined;
  onChange: (name: string) => void;
}

export function NameSelect({ label, names = [], value, onChange }: NameSelectProps) {
  return (
    <Select
      // Select copies a late value into its input in an effect, which would mix with typed text.
      key={names.length === 0 ? 'empty' : 'loaded'}
      label={label}
      data={names}
      value={value ?? null}
      onChange={(name) => name && onChange(name)}
      onFocus={(event) => event.currentTarget.select()}
      disabled={names.length === 0}
      searchable
      allowDeselect={false}
      withScrollArea={false}
      comboboxProps={{ withinPortal: false }}
      limit={MAX_RENDERED_OPTIONS}
      nothingFoundMessage="Nothing matches"
      flex={1}
      maw={440}
      styles={{ dropdown: { maxHeight: 320, overflowY: 'auto' } }}
    />
  );
}

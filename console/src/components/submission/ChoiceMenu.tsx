import { Menu } from '@mantine/core';
import { type ReactElement, useState } from 'react';

import { useShortcut } from '@/hooks/triage/useShortcut';
import type { Option } from '@/utils/labels';
import type { ShortcutName } from '@/utils/triage/shortcuts';

interface ChoiceMenuProps<Value extends string> {
  shortcut: ShortcutName;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The button that opens the menu. */
  children: ReactElement;
}

export function ChoiceMenu<Value extends string>({
  shortcut,
  options,
  value,
  onChange,
  children,
}: ChoiceMenuProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  useShortcut(shortcut, () => setIsOpen(true));

  return (
    <Menu opened={isOpen} onChange={setIsOpen} position="bottom-end" width={220}>
      <Menu.Target>{children}</Menu.Target>
      <Menu.Dropdown>
        {options.map((option) => (
          <Menu.RadioItem
            key={option.value}
            value={option.value}
            checked={option.value === value}
            data-autofocus={option.value === value || undefined}
            closeMenuOnClick
            onChange={() => option.value !== value && onChange(option.value)}
          >
            {option.label}
          </Menu.RadioItem>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

import { readLocalStorageValue, useLocalStorage, useWindowEvent } from '@mantine/hooks';

import { matchesShortcut, type ShortcutName } from '@/utils/triage/shortcuts';

const PREFERENCE = {
  key: 'qapha.shortcutsEnabled',
  defaultValue: true,
  getInitialValueInEffect: false,
};

/** Single-key shortcuts can be turned off, because speech input triggers them (WCAG 2.1.4). */
export function useShortcutPreference() {
  return useLocalStorage<boolean>(PREFERENCE);
}

export function useShortcut(name: ShortcutName, handler: () => void, isEnabled = true): void {
  useWindowEvent('keydown', (event) => {
    if (!isEnabled || !matchesShortcut(event, name) || !readLocalStorageValue(PREFERENCE)) return;
    event.preventDefault();
    handler();
  });
}

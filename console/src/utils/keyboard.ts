import type { KeyboardEvent } from 'react';

/** Ctrl+Enter, or Cmd+Enter on macOS. */
export function isSubmitShortcut(event: KeyboardEvent): boolean {
  return event.key === 'Enter' && (event.ctrlKey || event.metaKey) && !event.repeat;
}

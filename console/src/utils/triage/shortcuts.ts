/** The single-key shortcuts, by `KeyboardEvent.key`. The help sheet is generated from this list. */
export const SHORTCUTS = {
  openNext: { key: 'j', group: 'Move', description: 'Next record' },
  openPrevious: { key: 'k', group: 'Move', description: 'Previous record' },
  switchView: { key: 'v', group: 'Move', description: 'Next view' },
  search: { key: '/', group: 'Move', description: 'Search' },
  showHelp: { key: '?', group: 'Move', description: 'This help' },
  reply: { key: 'r', group: 'Write', description: 'Reply to the citizen' },
  addNote: { key: 'n', group: 'Write', description: 'Internal note' },
  insertTemplate: { key: 't', group: 'Write', description: 'Use a template' },
  claim: { key: 'c', group: 'Decide', description: 'Claim' },
  assign: { key: 'a', group: 'Decide', description: 'Assign' },
  setPriority: { key: 'p', group: 'Decide', description: 'Set priority' },
  setStatus: { key: 's', group: 'Decide', description: 'Set status' },
  refer: { key: 'f', group: 'Decide', description: 'Refer' },
  close: { key: 'e', group: 'Decide', description: 'Close' },
  reopen: { key: 'o', group: 'Decide', description: 'Reopen' },
  markRead: { key: 'm', group: 'Organise', description: 'Mark an update as read' },
  linkDuplicate: { key: 'd', group: 'Organise', description: 'Link as a duplicate' },
  select: { key: 'x', group: 'Organise', description: 'Select the open record' },
  closeAsSpam: { key: '!', group: 'Organise', description: 'Close selected as spam' },
  enterPhoneTipOff: { key: 'i', group: 'Organise', description: 'Enter a phone tip-off' },
} as const;

export type ShortcutName = keyof typeof SHORTCUTS;

const TEXT_ENTRY_SELECTOR = 'textarea, select, input:not([type="checkbox"])';
const OVERLAY_SELECTOR = '[role="dialog"], [role="menu"]';

/** A key is a shortcut only outside text fields, dialogs and menus, and without a modifier. */
export function matchesShortcut(event: KeyboardEvent, name: ShortcutName): boolean {
  if (event.target instanceof Element && event.target.matches(TEXT_ENTRY_SELECTOR)) return false;
  if (event.ctrlKey || event.metaKey || event.altKey || event.repeat) return false;
  return (
    event.key.toLowerCase() === SHORTCUTS[name].key && !document.querySelector(OVERLAY_SELECTOR)
  );
}

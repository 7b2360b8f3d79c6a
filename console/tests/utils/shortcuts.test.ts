import { expect, test } from 'vitest';

import { matchesShortcut, SHORTCUTS } from '@/utils/triage/shortcuts';

/** Dispatches the reply key on the first element of `html`. */
function dispatchReplyKey(html, options = {}) {
  document.body.innerHTML = html;
  const event = new KeyboardEvent('keydown', { key: 'r', ...options });
  document.body.firstElementChild.dispatchEvent(event);
  return event;
}

test('no two shortcuts share a key', () => {
  const keys = Object.values(SHORTCUTS).map(({ key }) => key);

  expect(keys).toEqual([...new Set(keys)]);
});

test.each([
  ['<button></button>', true],
  ['<input type="checkbox">', true],
  ['<input>', false],
  ['<textarea></textarea>', false],
  ['<select></select>', false],
  ['<button></button><div role="dialog"></div>', false],
  ['<button></button><div role="menu"></div>', false],
])('a key on %s is a shortcut: %s', (html, expected) => {
  expect(matchesShortcut(dispatchReplyKey(html), 'reply')).toBe(expected);
});

test('Ctrl+R is left to the browser', () => {
  expect(matchesShortcut(dispatchReplyKey('<p></p>', { ctrlKey: true }), 'reply')).toBe(false);
});

test('a shortcut works with Caps Lock on', () => {
  expect(matchesShortcut(dispatchReplyKey('<p></p>', { key: 'R' }), 'reply')).toBe(true);
});

import { beforeEach, expect, test, vi } from 'vitest';

import { openDraftStore } from '@/utils/triage/draftStore';

const KEY = btoa('a'.repeat(32));
const OTHER_KEY = btoa('b'.repeat(32));
const TEXT = 'Ngiyabonga ḓ 🚗';

let store;

beforeEach(async () => {
  vi.setSystemTime('2027-01-01');
  localStorage.clear();
  store = await openDraftStore('staff-1', KEY);
  await store.setDraft('reply', TEXT);
});

async function readAfterReopening(staffId, key) {
  return (await openDraftStore(staffId, key)).getDraft('reply');
}

test('a draft is restored for the same staff member', async () => {
  expect(await readAfterReopening('staff-1', KEY)).toBe(TEXT);
});

test('a draft cannot be read with another key', async () => {
  expect(await readAfterReopening('staff-1', OTHER_KEY)).toBe('');
});

test('a draft is not overwritten by that of another staff member', async () => {
  const otherStore = await openDraftStore('staff-2', OTHER_KEY);

  await otherStore.setDraft('reply', 'Other text');

  expect(await readAfterReopening('staff-1', KEY)).toBe(TEXT);
});

test('storage holds no plaintext', () => {
  const [, ciphertext] = localStorage.getItem('qapha.draft.staff-1.reply').split(':');

  expect(atob(ciphertext)).not.toContain('Ngiyabonga');
});

test('a draft deleted during a write stays deleted', async () => {
  await Promise.all([store.setDraft('reply', 'Last keystroke'), store.setDraft('reply', '')]);

  expect(localStorage).toHaveLength(0);
});

test('a draft is kept for 30 days', async () => {
  vi.setSystemTime('2027-01-31');

  expect(await readAfterReopening('staff-1', KEY)).toBe(TEXT);
});

test('an older draft is deleted when anyone opens the inbox', async () => {
  vi.setSystemTime('2027-02-01');

  await openDraftStore('staff-2', OTHER_KEY);

  expect(localStorage).toHaveLength(0);
});

test('a corrupt entry does not affect other drafts', async () => {
  localStorage.setItem('qapha.draft.staff-1.note', 'not base64!');

  expect(await readAfterReopening('staff-1', KEY)).toBe(TEXT);
});

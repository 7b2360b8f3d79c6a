import { expect, test } from 'vitest';

import { validateLength } from '@/utils/text';

const validateDescription = validateLength(20, 2000);

test('ten emoji count as ten characters', () => {
  expect(validateDescription('🚗'.repeat(10))).toBe('Use at least 20 characters.');
});

test('surrounding white space is not counted', () => {
  expect(validateDescription(` ${'ḓ'.repeat(2000)}\n`)).toBeNull();
});

test('one character over the limit is refused', () => {
  expect(validateDescription('a'.repeat(2001))).toBe('Use at most 2,000 characters.');
});

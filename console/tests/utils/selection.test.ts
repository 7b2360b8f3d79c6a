import { expect, test } from 'vitest';

import { selectAll, toggleSelection } from '@/utils/triage/selection';

const createItem = (id, status = 'Received') => ({ id, status, version: 1 });

test('closed records are not selected', () => {
  expect(selectAll([createItem('a', 'Closed'), createItem('b')])).toEqual([createItem('b')]);
});

test('a selection holds at most 100 records', () => {
  const selection = selectAll(Array.from({ length: 150 }, (_, index) => createItem(index)));

  expect(toggleSelection(selection, createItem('extra'))).toHaveLength(100);
});

test('a record is deselected although its version has changed', () => {
  expect(toggleSelection([createItem('a')], { ...createItem('a'), version: 2 })).toEqual([]);
});

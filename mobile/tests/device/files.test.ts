import { createFileAdapter, deleteTemporaryFiles } from '@/adapters/files';

import { disk, resetDisk } from './memoryFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./memoryFileSystem'));

beforeEach(resetDisk);

async function killDuringOverwrite(stepCount) {
  const files = createFileAdapter();
  await files.writeFile('queue', 'previous');
  disk.remainingStepCount = stepCount;
  await expect(files.writeFile('queue', 'next')).rejects.toThrow('Process killed');
  disk.remainingStepCount = Infinity;
}

test('a written file is listed and read after a relaunch', async () => {
  await createFileAdapter().writeFile('queue', 'content');

  const files = createFileAdapter();

  expect(await files.listFiles()).toEqual(['queue']);
  expect(await files.readFile('queue')).toBe('content');
});

test('a missing file reads as null and can be deleted', async () => {
  const files = createFileAdapter();

  await files.deleteFile('missing');

  expect(await files.readFile('missing')).toBeNull();
});

test.each([
  [0, 'previous'],
  [1, 'previous'],
  [2, 'previous'],
  [3, 'next'],
  [4, 'next'],
])('a kill after %i steps of a write leaves the %s content', async (stepCount, expected) => {
  await killDuringOverwrite(stepCount);

  expect(await createFileAdapter().readFile('queue')).toBe(expected);
});

test.each([1, 2, 3, 4])('deleting after a kill at step %i leaves no copy', async (stepCount) => {
  await killDuringOverwrite(stepCount);

  await createFileAdapter().deleteFile('queue');

  expect([...disk.files]).toEqual([]);
});

test('an upload part refers to the photo in memory and writes no file', async () => {
  const part = await createFileAdapter().createUploadPart('data:image/jpeg;base64,AAAA');

  expect(part).toEqual({
    uri: 'data:image/jpeg;base64,AAAA',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
  expect(disk.files.size).toBe(0);
});

test('temporary files of an earlier launch are deleted, and other caches are kept', async () => {
  for (const name of ['Camera', 'ImagePicker', 'ImageManipulator', 'Sharing', 'fonts']) {
    disk.files.set(`cache/${name}/file`, 'content');
  }

  await deleteTemporaryFiles();

  expect([...disk.files.keys()]).toEqual(['cache/fonts/file']);
});

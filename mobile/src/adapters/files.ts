import { Directory, File, Paths } from 'expo-file-system';

import type { FileAdapter } from '@/types/adapters';

/** The cache subdirectories of the camera, the picker, the manipulator and the sharing adapter. */
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator', 'Sharing'];

/**
 * On both platforms, a move with `overwrite` deletes the destination and then renames, so a crash
 * in between would lose the file. A complete write is therefore renamed into `staged` first, and
 * whatever is found there at the next launch is moved to its destination.
 */
export function createFileAdapter(): FileAdapter {
  const committedDirectory = new Directory(Paths.document, 'private', 'committed');
  const stagedDirectory = new Directory(Paths.document, 'private', 'staged');
  let isConsistent = false;

  function getPartialFile(): File {
    return new File(Paths.document, 'private', 'partial');
  }

  function completeStagedWrites(): void {
    if (isConsistent) return;
    committedDirectory.create({ intermediates: true, idempotent: true });
    stagedDirectory.create({ idempotent: true });
    for (const stagedFile of stagedDirectory.list()) {
      stagedFile.moveSync(new File(committedDirectory, stagedFile.name), { overwrite: true });
    }
    deleteIfExists(getPartialFile());
    isConsistent = true;
  }

  function getCommittedFile(name: string): File {
    completeStagedWrites();
    return new File(committedDirectory, name);
  }

  return {
    async readFile(name) {
      const file = getCommittedFile(name);
      // A read on another thread could fall between a write's delete and its rename.
      return file.exists ? file.textSync() : null;
    },
    async writeFile(name, content) {
      completeStagedWrites();
      isConsistent = false;
      const file = getPartialFile();
      file.write(content);
      file.moveSync(new File(stagedDirectory, name));
      completeStagedWrites();
    },
    async deleteFile(name) {
      deleteIfExists(getCommittedFile(name));
    },
    async listFiles() {
      completeStagedWrites();
      return committedDirectory.list().map(({ name }) => name);
    },
    // React Native's FormData takes this descriptor instead of a Blob. Both platforms read a data
    // URI from memory, so the decrypted photo is never written to disk.
    async createUploadPart(photo) {
      return { uri: photo, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
    },
  };
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Deletes plaintext files left by an earlier launch, such as a photo whose import was killed. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
}

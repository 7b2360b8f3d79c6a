/** A mock of expo-file-system. Like the native code, a move deletes its destination first. */
export const disk = { files: new Map(), remainingStepCount: Infinity };

export function resetDisk() {
  disk.files.clear();
  disk.remainingStepCount = Infinity;
}

/** Simulates the death of the process once `remainingStepCount` disk changes have been made. */
function runStep(changeDisk) {
  if (disk.remainingStepCount-- <= 0) throw new Error('Process killed');
  changeDisk();
}

export const Paths = { document: 'documents', cache: 'cache' };

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }

  create() {
    runStep(() => disk.files.set(this.uri, ''));
  }

  textSync() {
    return disk.files.get(this.uri);
  }

  write(content) {
    this.create();
    runStep(() => disk.files.set(this.uri, content));
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    runStep(() => disk.files.delete(this.uri));
  }

  moveSync(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    if (destination.exists) destination.delete();
    runStep(() => disk.files.set(destination.uri, this.textSync()).delete(this.uri));
    this.uri = destination.uri;
  }
}

export class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }

  create() {}

  list() {
    return [...disk.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
  }
}

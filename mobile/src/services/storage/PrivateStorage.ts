import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from '@/types/adapters';
import { Mutex } from '@/utils/mutex';

import { SecretStore } from './SecretStore';

const FORMAT_VERSION = '1';
const FORMAT_VERSION_KEY = 'privateFormatVersion';
const ENCRYPTION_KEY_NAME = 'encryptionKey';
const NAME_PREFIX = 'private.';

type StorageAdapters = Pick<Adapters, 'secureStorage' | 'encryption' | 'files'>;

/**
 * Everything private that the phone stores: encrypted JSON documents in AsyncStorage, encrypted
 * files for large values, and secrets in secure storage. See docs/submission-queue.md.
 *
 * An absent value resolves to `undefined` and an unreadable one rejects, so that a caller cannot
 * mistake a failed read for an empty store and overwrite it.
 */
export class PrivateStorage {
  private readonly mutex = new Mutex();
  private readonly secrets: SecretStore;
  private encryptionKey?: string;

  constructor(private readonly adapters: StorageAdapters) {
    this.secrets = new SecretStore(adapters.secureStorage);
  }

  readDocument<T>(name: string): Promise<T | undefined> {
    return this.runWithKey(async (key) =>
      this.decryptJson<T>(await AsyncStorage.getItem(NAME_PREFIX + name), key),
    );
  }

  writeDocument(name: string, value: unknown): Promise<void> {
    return this.runWithKey(async (key) =>
      AsyncStorage.setItem(NAME_PREFIX + name, await this.encryptJson(value, key)),
    );
  }

  removeDocument(name: string): Promise<void> {
    return this.mutex.runExclusive(() => AsyncStorage.removeItem(NAME_PREFIX + name));
  }

  readFile<T>(name: string): Promise<T | undefined> {
    return this.runWithKey(async (key) =>
      this.decryptJson<T>(await this.adapters.files.readFile(NAME_PREFIX + name), key),
    );
  }

  writeFile(name: string, value: unknown): Promise<void> {
    return this.runWithKey(async (key) =>
      this.adapters.files.writeFile(NAME_PREFIX + name, await this.encryptJson(value, key)),
    );
  }

  readSecret<T>(name: string): Promise<T | undefined> {
    return this.runWithKey(async () => this.secrets.getValue(name) as T | undefined);
  }

  writeSecret(name: string, value: unknown): Promise<void> {
    return this.runWithKey(() => this.secrets.setValue(name, value));
  }

  /** Deletes every file and secret whose name is not in `referencedNames`. */
  removeUnreferenced(referencedNames: ReadonlySet<string>): Promise<void> {
    return this.runWithKey(async () => {
      for (const name of this.secrets.listNames()) {
        if (!referencedNames.has(name)) await this.secrets.removeValue(name);
      }
      await this.removeFilesExcept(referencedNames);
    });
  }

  /** Needs no key, so it also resets unreadable storage. The next access generates a new key. */
  eraseAll(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // Without the version, a launch after a crash in the next steps completes the erasure.
      await AsyncStorage.removeItem(FORMAT_VERSION_KEY);
      this.encryptionKey = undefined;
      await this.removeContents();
    });
  }

  private runWithKey<T>(task: (key: string) => Promise<T>): Promise<T> {
    return this.mutex.runExclusive(async () => {
      this.encryptionKey ??= await this.loadKey();
      return task(this.encryptionKey);
    });
  }

  private async loadKey(): Promise<string> {
    const version = await AsyncStorage.getItem(FORMAT_VERSION_KEY);
    if (version === null) return this.initializeStorage();
    if (version !== FORMAT_VERSION) {
      throw new Error(`Private storage has format version ${version}; expected ${FORMAT_VERSION}`);
    }
    const key = await this.adapters.secureStorage.getItem(ENCRYPTION_KEY_NAME);
    if (key === null) throw new Error(`Secure storage has no ${ENCRYPTION_KEY_NAME}`);
    await this.secrets.loadSlots();
    return key;
  }

  private async initializeStorage(): Promise<string> {
    // The iOS keychain may still hold the secrets of an earlier install.
    await this.removeContents();
    const key = await this.adapters.encryption.generateKey();
    await this.adapters.secureStorage.setItem(ENCRYPTION_KEY_NAME, key);
    await AsyncStorage.setItem(FORMAT_VERSION_KEY, FORMAT_VERSION);
    return key;
  }

  private async removeContents(): Promise<void> {
    await this.adapters.secureStorage.removeItem(ENCRYPTION_KEY_NAME);
    await this.secrets.removeAll();
    const keys = await AsyncStorage.getAllKeys();
    await Promise.all(keys.filter(isPrivateName).map((key) => AsyncStorage.removeItem(key)));
    await this.removeFilesExcept(new Set());
  }

  private async removeFilesExcept(retainedNames: ReadonlySet<string>): Promise<void> {
    const fileNames = await this.adapters.files.listFiles();
    for (const fileName of fileNames.filter(isPrivateName)) {
      if (!retainedNames.has(fileName.slice(NAME_PREFIX.length))) {
        await this.adapters.files.deleteFile(fileName);
      }
    }
  }

  private encryptJson(value: unknown, key: string): Promise<string> {
    return this.adapters.encryption.encryptText(JSON.stringify(value), key);
  }

  private async decryptJson<T>(ciphertext: string | null, key: string): Promise<T | undefined> {
    if (ciphertext === null) return undefined;
    return JSON.parse(await this.adapters.encryption.decryptText(ciphertext, key));
  }
}

function isPrivateName(name: string): boolean {
  return name.startsWith(NAME_PREFIX);
}

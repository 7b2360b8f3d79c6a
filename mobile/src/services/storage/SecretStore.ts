import type { SecureStorageAdapter } from '@/types/adapters';

const SLOT_COUNT_KEY = 'secretSlotCount';

interface SecretEntry {
  name: string;
  value: unknown;
}

/**
 * Named values in secure storage. Secure storage cannot be enumerated, and on iOS it survives an
 * uninstall, so entries occupy numbered slots that a later install can find and delete. The slot
 * keys also keep submission ids out of the key names, which Android stores unencrypted.
 *
 * Calls must not overlap; `PrivateStorage` serialises them.
 */
export class SecretStore {
  private slots: (SecretEntry | null)[] = [];

  constructor(private readonly secureStorage: SecureStorageAdapter) {}

  async loadSlots(): Promise<void> {
    const slotKeys = await this.listSlotKeys();
    const texts = await Promise.all(slotKeys.map((key) => this.secureStorage.getItem(key)));
    this.slots = texts.map((text) => (text === null ? null : JSON.parse(text)));
  }

  listNames(): string[] {
    return this.slots.flatMap((entry) => (entry ? [entry.name] : []));
  }

  getValue(name: string): unknown {
    return this.slots.find((entry) => entry?.name === name)?.value;
  }

  async setValue(name: string, value: unknown): Promise<void> {
    let index = this.slots.findIndex((entry) => entry?.name === name);
    if (index === -1) index = this.slots.indexOf(null);
    if (index === -1) {
      // The count is written first, so that a crash cannot leave a slot beyond it.
      index = this.slots.length;
      await this.secureStorage.setItem(SLOT_COUNT_KEY, String(index + 1));
    }
    await this.secureStorage.setItem(getSlotKey(index), JSON.stringify({ name, value }));
    this.slots[index] = { name, value };
  }

  async removeValue(name: string): Promise<void> {
    const index = this.slots.findIndex((entry) => entry?.name === name);
    if (index === -1) return;
    await this.secureStorage.removeItem(getSlotKey(index));
    this.slots[index] = null;

    // A count that never decreased would reveal how many submissions were removed.
    while (this.slots.at(-1) === null) this.slots.pop();
    if (this.slots.length === 0) await this.secureStorage.removeItem(SLOT_COUNT_KEY);
    else await this.secureStorage.setItem(SLOT_COUNT_KEY, String(this.slots.length));
  }

  async removeAll(): Promise<void> {
    const slotKeys = await this.listSlotKeys();
    await Promise.all(slotKeys.map((key) => this.secureStorage.removeItem(key)));
    await this.secureStorage.removeItem(SLOT_COUNT_KEY);
    this.slots = [];
  }

  private async listSlotKeys(): Promise<string[]> {
    const slotCount = Number(await this.secureStorage.getItem(SLOT_COUNT_KEY));
    return Array.from({ length: slotCount }, (_, index) => getSlotKey(index));
  }
}

function getSlotKey(index: number): string {
  return `secretSlot.${index}`;
}

import AsyncStorage from '@react-native-async-storage/async-storage';

// Android cannot read a row over 2 MB, and one UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_CHUNK_LENGTH = 500_000;

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

async function listChunkKeys(key: string): Promise<string[]> {
  const storedKeys = await AsyncStorage.getAllKeys();
  return storedKeys
    .filter((storedKey) => storedKey.startsWith(`${key}.`))
    .map((_, index) => `${key}.${index}`);
}

/** AsyncStorage with each value spread over the rows `key.0`, `key.1` and so on. */
export const chunkedStorage = {
  async getItem(key: string): Promise<string | null> {
    const rows = await AsyncStorage.multiGet(await listChunkKeys(key));
    return rows.map(([, chunk]) => chunk).join('') || null;
  },

  async setItem(key: string, value: string): Promise<void> {
    const chunks = splitIntoChunks(value);
    await AsyncStorage.multiSet(chunks.map((chunk, index) => [`${key}.${index}`, chunk]));
    await AsyncStorage.multiRemove((await listChunkKeys(key)).slice(chunks.length));
  },

  async removeItem(key: string): Promise<void> {
    await AsyncStorage.multiRemove(await listChunkKeys(key));
  },
};

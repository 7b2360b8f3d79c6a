import type { AxiosInstance } from 'axios';

import { ApiError } from '@/services/api/ApiError';
import { deleteProfile } from '@/services/api/profile';
import type { SecureStorageAdapter } from '@/types/adapters';
import { Mutex } from '@/utils/mutex';

const STORAGE_KEY = 'profileDeletionTokens';

/**
 * The device tokens of profiles that the server has yet to delete. They are outside
 * `PrivateStorage` because they must outlive its erasure.
 */
export class PendingDeletions {
  private readonly mutex = new Mutex();

  constructor(
    private readonly secureStorage: SecureStorageAdapter,
    private readonly http: AxiosInstance,
  ) {}

  addToken(token: string): Promise<void> {
    return this.updateTokens((tokens) => [...new Set([...tokens, token])]);
  }

  async sendRequests(): Promise<void> {
    for (const token of await this.readTokens()) {
      try {
        await deleteProfile(this.http, token);
      } catch (error) {
        // A token that the server does not recognise cannot succeed later either.
        if (!(error instanceof ApiError && error.status === 401)) throw error;
      }
      await this.updateTokens((tokens) => tokens.filter((candidate) => candidate !== token));
    }
  }

  private async readTokens(): Promise<string[]> {
    return JSON.parse((await this.secureStorage.getItem(STORAGE_KEY)) ?? '[]');
  }

  private updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const tokens = update(await this.readTokens());
      if (tokens.length === 0) await this.secureStorage.removeItem(STORAGE_KEY);
      else await this.secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
    });
  }
}

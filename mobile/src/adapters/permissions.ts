import type { PermissionResponse } from 'expo';

import type { PermissionAdapter } from '@/types/adapters';

export function createPermissionAdapter(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): PermissionAdapter {
  return {
    async getPermission() {
      const { granted, canAskAgain } = await getResponse();
      if (granted) return 'granted';
      // Android reports `denied` after one refusal or an expired one-time grant, and still prompts.
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      return (await requestResponse()).granted ? 'granted' : 'denied';
    },
  };
}

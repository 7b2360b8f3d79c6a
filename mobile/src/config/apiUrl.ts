/** Validates EXPO_PUBLIC_API_URL. A release build must never send a tip-off in clear text. */
export function resolveApiUrl(
  configuredUrl: string | undefined,
  isDevelopmentBuild: boolean,
): string {
  if (!configuredUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');
  if (!isDevelopmentBuild && !configuredUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must use https in a release build: ${configuredUrl}`);
  }
  return configuredUrl.replace(/\/+$/, '');
}

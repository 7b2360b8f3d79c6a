import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';
import type { Coordinates } from '@/types/adapters';

import { showToast } from './toast';

async function reportFailure(
  operation: Promise<unknown>,
  message: string = i18n.t('errors.linkFailed'),
): Promise<void> {
  try {
    await operation;
  } catch {
    showToast({ type: 'error', message });
  }
}

export function callNumber(number: string): Promise<void> {
  // "(0)" is the trunk prefix in "+27 (0)11…". An unescaped "#" would start a URL fragment.
  const dialString = number
    .replace(/(\+\d+\s*)\(0\)/, '$1')
    .replace(/[^\d+*#]/g, '')
    .replaceAll('#', '%23');
  return reportFailure(
    Linking.openURL(`tel:${dialString}`),
    i18n.t('errors.callFailed', { number }),
  );
}

export function openDirections({ lat, lng }: Coordinates, name: string): Promise<void> {
  // Parentheses delimit the label of a geo: URL, and encodeURIComponent does not escape them.
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  const url =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}&q=${label}`
      : `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
  return reportFailure(Linking.openURL(url));
}

/** Both platforms route an https URL to the installed app that claims it, else to the browser. */
export function openWebUrl(url: string): Promise<void> {
  return reportFailure(Linking.openURL(url));
}

export function openSettings(): Promise<void> {
  return reportFailure(Linking.openSettings());
}

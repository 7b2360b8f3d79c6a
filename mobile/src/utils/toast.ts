import Toast from 'react-native-toast-message';

import type { Action } from '@/types/action';

import { announceMessage } from './announcements';

export interface ToastOptions {
  type: 'success' | 'error' | 'info';
  message: string;
  action?: Action;
}

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;

export function showToast({ type, message, action }: ToastOptions): void {
  announceMessage(message);
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}

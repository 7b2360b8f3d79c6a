import { notifications } from '@mantine/notifications';

import { getErrorMessage } from '@/api/problem';

export function showSuccess(message: string): void {
  notifications.show({ message, color: 'green', role: 'status' });
}

/** Reports the failure of an action that has no form in which to show it. */
export function showError(error: unknown): void {
  notifications.show({ message: getErrorMessage(error), color: 'red', autoClose: 10_000 });
}

/** Reports a partial result, which stays until it is dismissed. */
export function showWarning(message: string): void {
  notifications.show({ message, color: 'amber', autoClose: false });
}

import type { AlertInput, AlertModule, StaffAlert } from '@qapha/api-types';

import { useSaveAlert } from '@/api/alerts';
import { useContentEditor } from '@/components/content/useContentEditor';

import { ALERT_RULES, type AlertValues, createAlertValues, toAlertValues } from './alertForm';

/** Edits `alert`, or without one a new entry of `initialModule`. */
export function useAlertEditor(
  alert: StaffAlert | undefined,
  initialModule: AlertModule,
  listPath: string,
) {
  return useContentEditor<StaffAlert, AlertValues, AlertInput>({
    record: alert,
    listPath,
    toValues: (record) => (record ? toAlertValues(record) : createAlertValues(initialModule)),
    validate: ALERT_RULES,
    mutation: useSaveAlert(),
  });
}

import { type FormValidateInput, useForm } from '@mantine/form';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useNavigate } from 'react-router';

import { getFieldErrors } from '@/api/problem';
import { showSuccess } from '@/utils/notifications';

interface StoredRecord {
  id: string;
  version: number;
}

/** Form values include the version of the record from which they were loaded. */
export type VersionedValues = { version?: number };

interface ContentEditorOptions<Item, Values, Input> {
  /** Absent for a new entry. */
  record: Item | undefined;
  listPath: string;
  toValues: (record?: Item) => Values;
  validate: FormValidateInput<Values>;
  mutation: UseMutationResult<Item, Error, Input & { id: string }>;
}

/** The form state of a published entry, with detection of a colleague's concurrent edit. */
export function useContentEditor<Item extends StoredRecord, Values extends VersionedValues, Input>({
  record,
  listPath,
  toValues,
  validate,
  mutation,
}: ContentEditorOptions<Item, Values, Input>) {
  const navigate = useNavigate();
  // A repeated request carries the same id, so the server publishes and notifies once.
  const [id] = useState(() => record?.id ?? crypto.randomUUID());
  const form = useForm<Values>({ initialValues: toValues(record), validate });
  const isOutdated = record?.version !== form.values.version && !mutation.isPending;

  function loadStoredVersion() {
    form.setInitialValues(toValues(record));
    form.reset();
    mutation.reset();
  }

  function keepOwnVersion() {
    form.setValues((values) => ({ ...values, version: record?.version }));
    mutation.reset();
  }

  const loadUnlessEdited = useEffectEvent(() => {
    if (!form.isDirty()) loadStoredVersion();
  });
  useEffect(() => {
    if (isOutdated) loadUnlessEdited();
  }, [isOutdated]);

  function saveInput(input: Input) {
    const submittedValues = form.getValues();
    mutation.mutate(
      { ...input, id },
      {
        onSuccess: ({ version }) => {
          form.setValues((values) => ({ ...values, version }));
          form.resetDirty({ ...submittedValues, version });
          showSuccess(record ? 'Changes saved.' : 'Published.');
          if (!record) void navigate(`${listPath}/${id}`, { replace: true });
        },
        onError: (error) => form.setErrors(getFieldErrors(error)),
      },
    );
  }

  const conflict = isOutdated && form.isDirty() ? { loadStoredVersion, keepOwnVersion } : undefined;
  return { form, conflict, mutation, saveInput };
}

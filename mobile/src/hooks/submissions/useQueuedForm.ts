import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { type DefaultValues, type Path, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { ZodMiniType } from 'zod/mini';

import { useIsSupportFlow } from '@/hooks/useIsSupportFlow';
import { DraftWriter } from '@/services/submissions/DraftWriter';
import type { DraftKey, DraftValues, QueueContent, QueueItem } from '@/types/submissions';
import { showSaveError } from '@/utils/saveError';
import { showToast } from '@/utils/toast';

import { useSubmissionSession } from './useSubmissionSession';

interface QueuedFormOptions<Values> {
  schema: ZodMiniType<QueueContent>;
  blankValues: Values;
  draftKey: DraftKey;
  /** A paused or rejected queue item that the form replaces. */
  edit?: { item: QueueItem; values: Values };
  /** The parent of an update. */
  submissionId?: string;
  /** Leaves the screen. Without it, the form is emptied for the next entry. */
  onEnqueued?: (itemId: string) => void;
}

/** Runs the system photo picker, during which Android may destroy the app. */
export type RunPicker = <T>(openPicker: () => Promise<T>) => Promise<T>;

/** A form that saves a draft as the user types and submits through the queue. */
export function useQueuedForm<Values extends DraftValues>(options: QueuedFormOptions<Values>) {
  const { blankValues, edit, submissionId, onEnqueued } = options;
  const { t } = useTranslation('submissions');
  const { repository, queue } = useSubmissionSession();
  // Nothing typed in the support flow is stored before the user sends it.
  const draftKey = useIsSupportFlow() || edit ? undefined : options.draftKey;

  const [{ draft, draftWriter, fieldErrors }] = useState(() => ({
    draft: draftKey && repository.getData().drafts[draftKey],
    draftWriter:
      draftKey &&
      new DraftWriter(repository, draftKey, blankValues, () =>
        showToast({ type: 'error', message: t('form.draftSaveFailed') }),
      ),
    fieldErrors: edit?.item.rejection?.fieldErrors ?? {},
  }));
  const [isDraftRestored, setIsDraftRestored] = useState(draft !== undefined);
  const isSubmittedRef = useRef(false);
  const form = useForm<Values, unknown, QueueContent>({
    resolver: zodResolver(options.schema as ZodMiniType<QueueContent, Values>),
    defaultValues: (edit?.values ?? draft ?? blankValues) as DefaultValues<Values>,
  });

  useEffect(() => {
    for (const [name, code] of Object.entries(fieldErrors)) {
      form.setError(name as Path<Values>, { type: 'server', message: code }, { shouldFocus: true });
    }
  }, [form, fieldErrors]);

  useEffect(() => {
    if (!draftWriter) return;
    const unsubscribeFromForm = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (!isSubmittedRef.current) draftWriter.scheduleSave(values);
      },
    });
    const subscription = AppState.addEventListener('change', () => void draftWriter.flushSave());
    return () => {
      unsubscribeFromForm();
      subscription.remove();
      void draftWriter.flushSave();
    };
  }, [form, draftWriter]);

  async function enqueueContent(content: QueueContent): Promise<void> {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    draftWriter?.cancelSave();
    try {
      const replacedItemId = edit?.item.id;
      const itemId = await queue.enqueueItem({
        ...content,
        submissionId,
        draftKey,
        replacedItemId,
      });
      if (onEnqueued) onEnqueued(itemId);
      else resetForm();
    } catch {
      isSubmittedRef.current = false;
      showSaveError();
    }
  }

  /** Empties the form, removes its draft and lets it be submitted again. */
  function resetForm(): void {
    form.reset(blankValues);
    isSubmittedRef.current = false;
    setIsDraftRestored(false);
    void draftWriter?.saveDraft(blankValues, { isPickerOpen: false });
  }

  const runPicker: RunPicker = async (openPicker) => {
    await draftWriter?.saveDraft(form.getValues(), { isPickerOpen: true });
    return openPicker().finally(() => draftWriter?.scheduleSave(form.getValues()));
  };

  const submitForm = () => void form.handleSubmit(enqueueContent)();
  return { form, isDraftRestored, submitForm, resetForm, runPicker };
}

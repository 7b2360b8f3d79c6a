import { Button, Group, Stack } from '@mantine/core';
import { mdiAccountEditOutline } from '@mdi/js';
import { useIsMutating } from '@tanstack/react-query';
import { type ReactNode, type SubmitEvent, useId, useRef } from 'react';
import { flushSync } from 'react-dom';

import { IMAGE_UPLOAD_KEY } from '@/api/images';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';

import { PreviewLayout } from './PreviewLayout';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface EditorPageProps {
  title: string;
  parent: { to: string; label: string };
  /** The result of `useContentEditor`. */
  editor: {
    form: { isDirty: () => boolean };
    mutation: { isPending: boolean; error: unknown };
    conflict?: { loadStoredVersion: () => void; keepOwnVersion: () => void };
  };
  submitLabel: string;
  onSubmit: (event: SubmitEvent<HTMLFormElement>) => void;
  actions?: ReactNode;
  /** Shown above the form. */
  summary?: ReactNode;
  preview: ReactNode;
  children: ReactNode;
}

function scrollIntoView(element: HTMLElement | null) {
  element?.scrollIntoView({ block: 'center' });
}

/** A page with a form beside its phone preview, and the submit button in the header. */
export function EditorPage({
  title,
  parent,
  editor: { form, mutation, conflict },
  submitLabel,
  onSubmit,
  actions,
  summary,
  preview,
  children,
}: EditorPageProps) {
  const formId = useId();
  const formRef = useRef<HTMLFormElement>(null);
  const isUploading = useIsMutating({ mutationKey: IMAGE_UPLOAD_KEY }) > 0;

  function submitForm(event: SubmitEvent<HTMLFormElement>) {
    // A partly typed date has an empty value, and would be saved as no date.
    const inputs = [...event.currentTarget.querySelectorAll('input')];
    const incompleteInput = inputs.find((input) => input.validity.badInput);
    if (incompleteInput) {
      event.preventDefault();
      incompleteInput.reportValidity();
      return;
    }
    flushSync(() => onSubmit(event));
    formRef.current?.querySelector<HTMLElement>('[aria-invalid="true"], [data-invalid]')?.focus();
  }

  const submitButton = (
    <Button type="submit" form={formId} disabled={isUploading} loading={mutation.isPending}>
      {submitLabel}
    </Button>
  );
  const conflictNotice = conflict && (
    <Notice role="alert" tint="amber" icon={mdiAccountEditOutline}>
      A colleague saved changes while you were editing. Your text is still below.
      <Group gap="xs" mt="xs">
        <Button size="xs" variant="default" onClick={conflict.loadStoredVersion}>
          Load their version
        </Button>
        <Button size="xs" variant="default" onClick={conflict.keepOwnVersion}>
          Keep mine
        </Button>
      </Group>
    </Notice>
  );

  return (
    <Page
      title={title}
      parent={parent}
      actions={
        <>
          {actions}
          {submitButton}
        </>
      }
    >
      <PreviewLayout preview={preview}>
        {Boolean(conflict ?? mutation.error) && (
          <div ref={scrollIntoView}>{conflictNotice ?? <ErrorNotice error={mutation.error} />}</div>
        )}
        {summary}
        <form id={formId} ref={formRef} noValidate autoComplete="off" onSubmit={submitForm}>
          <Stack gap="lg">{children}</Stack>
        </form>
      </PreviewLayout>
      <UnsavedChangesGuard isDirty={() => form.isDirty()} />
    </Page>
  );
}

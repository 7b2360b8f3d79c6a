import { Button, Group, Stack } from '@mantine/core';
import { mdiAccountEditOutline } from '@mdi/js';
import { useIsMutating } from '@tanstack/react-query';
import { type ReactNode, useId } from 'react';

import { IMAGE_UPLOAD_KEY } from '@/api/images';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { submitForm, type SubmitHandler } from '@/utils/forms';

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
  onSubmit: SubmitHandler;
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
  const isUploading = useIsMutating({ mutationKey: IMAGE_UPLOAD_KEY }) > 0;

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
        <form
          id={formId}
          noValidate
          autoComplete="off"
          onSubmit={(event) => submitForm(event, onSubmit)}
        >
          <Stack gap="lg">{children}</Stack>
        </form>
      </PreviewLayout>
      <UnsavedChangesGuard isDirty={() => form.isDirty()} />
    </Page>
  );
}

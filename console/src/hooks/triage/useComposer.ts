import type { StaffSubmission } from '@qapha/api-types';
import { useEffect, useRef, useState } from 'react';

import { getErrorMessage, hasProblemCode } from '@/api/problem';
import { useAddNote, useSendReply } from '@/api/submissions';
import { useSession } from '@/hooks/useSession';
import { showWarning } from '@/utils/notifications';
import { validateLength } from '@/utils/text';
import { MAX_NOTE_LENGTH, MAX_REPLY_LENGTH } from '@/utils/triage/limits';

import { useDraft, useDraftStore } from './useDraft';

export type ComposerMode = 'reply' | 'note';

const CONFLICT_MESSAGE =
  'Not sent: someone changed this record while you were writing. Your text is kept. Check what is new, then send again.';

/**
 * Holds the draft of `mode` and sends it. The draft is cleared only after the server has it.
 * `submission` is undefined while the record `id` loads.
 */
export function useComposer(
  id: string,
  submission: StaffSubmission | undefined,
  mode: ComposerMode,
) {
  const session = useSession();
  const draftStore = useDraftStore();
  const draftName = `${mode}.${id}` as const;
  const [text, setText] = useDraft(draftName);
  const sendReply = useSendReply(id);
  const addNote = useAddNote(id);
  const mutation = mode === 'reply' ? sendReply : addNote;
  const maxLength = mode === 'reply' ? MAX_REPLY_LENGTH : MAX_NOTE_LENGTH;
  const [failure, setFailure] = useState<{ mode: ComposerMode; message: string } | null>(null);

  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  // Live updates keep `version` current, so the server cannot detect that an entry by someone else
  // arrived after typing began. Comparing these two ids does.
  const lastOtherEntryId = submission?.thread.findLast(
    ({ author }) => author?.id !== session.id,
  )?.id;
  const [seenEntryId, setSeenEntryId] = useState<string | undefined | null>(null);
  if (submission && seenEntryId === null) setSeenEntryId(lastOtherEntryId);

  function changeText(newText: string) {
    if (mode === 'reply' && text === '') setSeenEntryId(null);
    setFailure(null);
    setText(newText);
  }

  function reportConflict() {
    setSeenEntryId(null);
    setFailure({ mode, message: CONFLICT_MESSAGE });
  }

  function reportError(error: unknown, ref: string) {
    if (hasProblemCode(error, 'unauthorized')) return;
    if (!isMounted.current)
      showWarning(`Your ${mode} on ${ref} may not have been sent. Its text is kept.`);
    else if (hasProblemCode(error, 'versionConflict')) reportConflict();
    else setFailure({ mode, message: `${getErrorMessage(error)} Your text is kept.` });
  }

  /** Resolves to whether the text was sent. */
  async function sendText(): Promise<boolean> {
    if (!submission || mutation.isPending) return false;
    const lengthError = validateLength(1, maxLength)(text);
    if (lengthError) {
      setFailure({ mode, message: text.trim() ? lengthError : 'Write something first.' });
      return false;
    }
    if (mode === 'reply' && seenEntryId !== lastOtherEntryId) {
      reportConflict();
      return false;
    }
    setFailure(null);
    try {
      await mutation.mutateAsync({ body: text });
    } catch (error) {
      reportError(error, submission.ref);
      return false;
    }
    if (draftStore.getDraft(draftName) === text) setText('');
    return true;
  }

  return {
    text,
    maxLength,
    isSending: mutation.isPending,
    errorMessage: failure?.mode === mode ? failure.message : null,
    changeText,
    sendText,
  };
}

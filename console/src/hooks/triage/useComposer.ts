import type { StaffSubmission } from '@qapha/api-types';
import { useState } from 'react';

import { getErrorMessage, hasProblemCode } from '@/api/problem';
import { useAddNote, useSendReply } from '@/api/submissions';
import { useSession } from '@/hooks/useSession';
import { validateLength } from '@/utils/text';
import { MAX_NOTE_LENGTH, MAX_REPLY_LENGTH } from '@/utils/triage/limits';

import { useDraft, useDraftStore } from './useDraft';

export type ComposerMode = 'reply' | 'note';

const CONFLICT_MESSAGE =
  'Not sent: someone changed this record while you were writing. Your text is kept. Check what is new, then send again.';

/** Holds the draft of `mode` and sends it. The draft is cleared only after the server has it. */
export function useComposer(submission: StaffSubmission, mode: ComposerMode) {
  const session = useSession();
  const draftStore = useDraftStore();
  const draftName = `${mode}.${submission.id}` as const;
  const [text, setText] = useDraft(draftName);
  const sendReply = useSendReply(submission.id);
  const addNote = useAddNote(submission.id);
  const mutation = mode === 'reply' ? sendReply : addNote;
  const maxLength = mode === 'reply' ? MAX_REPLY_LENGTH : MAX_NOTE_LENGTH;
  const [failure, setFailure] = useState<{ mode: ComposerMode; message: string } | null>(null);

  // Live updates keep `version` current, so the server cannot detect that an entry by someone else
  // arrived after typing began. Comparing these two counts does.
  const otherEntryCount = submission.thread.filter(
    ({ author }) => author?.id !== session.id,
  ).length;
  const [seenEntryCount, setSeenEntryCount] = useState<number | null>(null);
  if (seenEntryCount === null) setSeenEntryCount(otherEntryCount);

  function changeText(newText: string) {
    if (mode === 'reply' && text === '') setSeenEntryCount(otherEntryCount);
    setFailure(null);
    setText(newText);
  }

  function reportConflict() {
    setSeenEntryCount(null);
    setFailure({ mode, message: CONFLICT_MESSAGE });
  }

  /** Resolves to whether the text was sent. */
  async function sendText(): Promise<boolean> {
    if (mutation.isPending) return false;
    const lengthError = validateLength(1, maxLength)(text);
    if (lengthError) {
      setFailure({ mode, message: text.trim() ? lengthError : 'Write something first.' });
      return false;
    }
    if (mode === 'reply' && seenEntryCount !== otherEntryCount) {
      reportConflict();
      return false;
    }
    setFailure(null);
    try {
      await mutation.mutateAsync({ body: text });
    } catch (error) {
      if (hasProblemCode(error, 'versionConflict')) reportConflict();
      else setFailure({ mode, message: `${getErrorMessage(error)} Your text is kept.` });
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

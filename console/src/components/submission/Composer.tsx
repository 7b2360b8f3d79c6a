import { Button, Group, Stack, Text, Textarea } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import type { StaffSubmission } from '@qapha/api-types';
import { useRef, useState } from 'react';

import { CharacterCount } from '@/components/common/CharacterCount';
import { Notice } from '@/components/common/Notice';
import { PillGroup } from '@/components/common/PillGroup';
import { type ComposerMode, useComposer } from '@/hooks/triage/useComposer';
import { useDraftStore } from '@/hooks/triage/useDraft';
import { useShortcut } from '@/hooks/triage/useShortcut';
import { isSubmitShortcut } from '@/utils/keyboard';
import { toOptions } from '@/utils/labels';

import classes from './Composer.module.css';
import { TemplateMenu } from './TemplateMenu';

const MODE_LABELS: Record<ComposerMode, string> = {
  reply: 'Reply to citizen',
  note: 'Internal note',
};

interface ComposerProps {
  id: string;
  /** Undefined while the record loads. */
  submission: StaffSubmission | undefined;
}

/** Replies and notes have separate drafts, so that switching mode cannot send a note to a citizen. */
export function Composer({ id, submission }: ComposerProps) {
  const { getDraft } = useDraftStore();
  // Someone who returns to an unfinished note must not continue it in the reply box.
  const hasOnlyNoteDraft = getDraft(`note.${id}`) && !getDraft(`reply.${id}`);
  const [mode, setMode] = useState<ComposerMode>(hasOnlyNoteDraft ? 'note' : 'reply');
  const { text, maxLength, isSending, errorMessage, changeText, sendText } = useComposer(
    id,
    submission,
    mode,
  );
  const textarea = useRef<HTMLTextAreaElement>(null);
  const shouldBlurAfterSend = useRef(false);
  const isReply = mode === 'reply';
  const isBlocked = isReply && submission?.status === 'Closed';

  function startWriting(newMode: ComposerMode) {
    // Losing the focus in mid-sentence would turn the remaining keys into shortcuts.
    shouldBlurAfterSend.current = false;
    setMode(newMode);
    textarea.current?.focus();
  }

  function insertTemplate(body: string) {
    changeText(text.trim() ? `${text.trimEnd()}\n\n${body}` : body);
    textarea.current?.focus();
  }

  async function sendAndBlur() {
    shouldBlurAfterSend.current = true;
    if (!isBlocked && (await sendText()) && shouldBlurAfterSend.current) textarea.current?.blur();
  }

  useShortcut('reply', () => startWriting('reply'));
  useShortcut('addNote', () => startWriting('note'));

  return (
    <Stack gap="xs" className={classes.composer} data-mode={mode}>
      <PillGroup
        label="Message type"
        options={toOptions(MODE_LABELS)}
        value={mode}
        onChange={startWriting}
      />
      <Textarea
        ref={textarea}
        variant="unstyled"
        size="md"
        // Otherwise the browser saves the text, unencrypted, to restore the tab.
        autoComplete="off"
        autosize
        minRows={2}
        maxRows={8}
        aria-label={MODE_LABELS[mode]}
        placeholder={isReply ? 'Write a reply' : 'Write a note for colleagues'}
        classNames={{ input: classes.input }}
        value={text}
        readOnly={isSending}
        onChange={(event) => changeText(event.currentTarget.value)}
        onKeyDown={(event) => {
          if (event.key === 'Escape') event.currentTarget.blur();
          if (isSubmitShortcut(event)) void sendAndBlur();
        }}
      />
      {errorMessage && (
        <Notice role="alert" tint="red" icon={mdiAlertCircleOutline}>
          {errorMessage}
        </Notice>
      )}
      <Group gap="sm" wrap="nowrap">
        <Group flex={1}>
          {isReply && !isBlocked ? (
            <TemplateMenu onSelect={insertTemplate} />
          ) : (
            <Text size="xs" fw={600} className={classes.hint}>
              {isBlocked ? 'Closed. Reopen it to reply.' : 'The citizen never sees notes.'}
            </Text>
          )}
        </Group>
        {text && <CharacterCount text={text} limit={maxLength} />}
        <Button
          flex="none"
          color={isReply ? 'blue' : 'amber'}
          disabled={!submission || isBlocked}
          loading={isSending}
          onClick={sendText}
        >
          {isReply ? 'Send reply' : 'Add note'}
        </Button>
      </Group>
    </Stack>
  );
}

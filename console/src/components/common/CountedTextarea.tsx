import { Group, Textarea, type TextareaProps } from '@mantine/core';

import { CharacterCount } from './CharacterCount';

interface CountedTextareaProps extends TextareaProps {
  /** Shown in the counter and not enforced, since truncating a paste would lose text. */
  characterLimit: number;
}

/** A controlled textarea with a character counter. */
export function CountedTextarea({
  characterLimit,
  description,
  ...textareaProps
}: CountedTextareaProps) {
  return (
    <Textarea
      autosize
      minRows={4}
      maxRows={12}
      description={
        <Group component="span" justify="space-between" align="flex-start" wrap="nowrap">
          <span>{description}</span>
          <CharacterCount text={String(textareaProps.value ?? '')} limit={characterLimit} />
        </Group>
      }
      {...textareaProps}
    />
  );
}

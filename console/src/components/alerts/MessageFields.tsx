import { Switch, TextInput } from '@mantine/core';

import { CountedTextarea } from '@/components/common/CountedTextarea';
import { ImageField } from '@/components/content/ImageField';

import { type AlertForm, MAX_BODY_LENGTH } from './alertForm';

interface MessageFieldsProps {
  form: AlertForm;
}

/** The fields that alerts and pages share. */
export function MessageFields({ form }: MessageFieldsProps) {
  return (
    <>
      <TextInput label="Title" {...form.getInputProps('title')} />
      <CountedTextarea
        label="Text"
        description="Leave an empty line between paragraphs."
        characterLimit={MAX_BODY_LENGTH}
        maxRows={20}
        {...form.getInputProps('body')}
      />
      <ImageField
        label="Picture (optional)"
        isRemovable
        value={form.values.imageId}
        error={form.errors.imageId}
        onChange={(imageId) => form.setFieldValue('imageId', imageId)}
      />
      {/* The Support screen has its own way to report. */}
      {form.values.module !== 'gbv' && (
        <Switch
          label="Add a button that opens the tip-off form"
          {...form.getInputProps('hasTipOffForm', { type: 'checkbox' })}
        />
      )}
    </>
  );
}

import { Avatar, Button, FileButton, Group, Input } from '@mantine/core';
import { mdiImageOutline, mdiTrayArrowUp } from '@mdi/js';
import { type ReactNode, useId, useRef } from 'react';

import { getThumbnailUrl, useUploadImage } from '@/api/images';
import { getErrorMessage } from '@/api/problem';
import { Icon } from '@/components/common/Icon';

interface ImageFieldProps {
  label: string;
  /** The id of the uploaded image, or an empty string. */
  value: string;
  error?: ReactNode;
  isRemovable?: boolean;
  onChange: (imageId: string) => void;
}

function getUploadErrorMessage(error: unknown): string {
  return error instanceof DOMException
    ? 'This file is not a picture. Choose a JPEG, PNG or WebP file.'
    : getErrorMessage(error);
}

export function ImageField({ label, value, error, isRemovable, onChange }: ImageFieldProps) {
  const id = useId();
  const upload = useUploadImage();
  const resetFileInput = useRef<() => void>(null);
  const errorMessage = upload.error ? getUploadErrorMessage(upload.error) : error;

  function uploadFile(file: File | null) {
    if (file) upload.mutate(file, { onSuccess: ({ imageId }) => onChange(imageId) });
    // Without a reset, choosing the same file again fires no event.
    resetFileInput.current?.();
  }

  return (
    <Input.Wrapper
      id={id}
      label={label}
      labelElement="div"
      description="JPEG, PNG or WebP. Hidden details, such as where it was taken, are removed."
      error={errorMessage}
      errorProps={{ role: 'alert' }}
    >
      <Group gap="sm" mb="xs">
        <Avatar
          src={value ? getThumbnailUrl(value) : null}
          alt="The chosen picture"
          size={72}
          radius="md"
        >
          <Icon path={mdiImageOutline} size={28} />
        </Avatar>
        <FileButton
          accept="image/jpeg,image/png,image/webp"
          resetRef={resetFileInput}
          onChange={uploadFile}
        >
          {(buttonProps) => (
            <Button
              {...buttonProps}
              variant="default"
              leftSection={<Icon path={mdiTrayArrowUp} size={18} />}
              loading={upload.isPending}
              aria-describedby={`${id}-${errorMessage ? 'error' : 'description'}`}
              mod={{ invalid: Boolean(errorMessage) }}
            >
              {value ? 'Replace picture' : 'Choose a picture'}
            </Button>
          )}
        </FileButton>
        {isRemovable && value && (
          <Button variant="default" onClick={() => onChange('')}>
            Remove picture
          </Button>
        )}
      </Group>
    </Input.Wrapper>
  );
}

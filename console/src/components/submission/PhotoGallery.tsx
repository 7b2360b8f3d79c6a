import { Group, Image, UnstyledButton } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { useState } from 'react';

import { getPhotoUrl } from '@/api/submissions';
import { Dialog } from '@/components/common/Dialog';
import { IconButton } from '@/components/common/IconButton';

interface PhotoGalleryProps {
  submissionId: string;
  photoIds: string[];
}

export function PhotoGallery({ submissionId, photoIds }: PhotoGalleryProps) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const urls = photoIds.map((photoId) => getPhotoUrl(submissionId, photoId));
  const shiftIndex = (offset: number) =>
    setOpenIndex(((openIndex ?? 0) + offset + urls.length) % urls.length);

  return (
    <Group gap="xs" mt="sm">
      {urls.map((url, index) => (
        <UnstyledButton key={url} bdrs="md" onClick={() => setOpenIndex(index)}>
          <Image src={url} alt={`Photo ${index + 1}`} loading="lazy" w={100} h={76} radius="md" />
        </UnstyledButton>
      ))}
      {openIndex !== null && (
        <Dialog
          title={`Photo ${openIndex + 1} of ${urls.length}`}
          size={1100}
          onClose={() => setOpenIndex(null)}
          onKeyDown={getHotkeyHandler([
            ['ArrowLeft', () => shiftIndex(-1)],
            ['ArrowRight', () => shiftIndex(1)],
          ])}
        >
          <Group wrap="nowrap" gap="sm">
            {urls.length > 1 && (
              <IconButton
                icon={mdiChevronLeft}
                label="Previous photo"
                variant="default"
                onClick={() => shiftIndex(-1)}
              />
            )}
            <Image
              src={urls[openIndex]}
              alt="Sent by the citizen"
              fit="contain"
              h="72dvh"
              flex={1}
              miw={0}
              radius="md"
              bg="var(--qapha-sidebar)"
            />
            {urls.length > 1 && (
              <IconButton
                icon={mdiChevronRight}
                label="Next photo"
                variant="default"
                onClick={() => shiftIndex(1)}
              />
            )}
          </Group>
        </Dialog>
      )}
    </Group>
  );
}

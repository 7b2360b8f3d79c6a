import { Group, Stack, Text } from '@mantine/core';
import { mdiArrowLeft, mdiBattery80, mdiSignal, mdiWifi } from '@mdi/js';
import type { ReactNode } from 'react';

import { Icon } from '@/components/common/Icon';

import classes from './PhonePreview.module.css';

interface PhonePreviewProps {
  screenTitle: string;
  /** Buttons that stay at the bottom of the screen. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A phone's frame and the app's header around a picture of one screen. */
export function PhonePreview({ screenTitle, footer, children }: PhonePreviewProps) {
  return (
    <section aria-label="Phone preview">
      <Text size="xs" fw={800} c="dimmed" tt="uppercase" ta="center" lts={0.4} mb="xs">
        How it reads on a phone
      </Text>
      <div className={classes.phone}>
        <div className={classes.header}>
          <Group gap={4} px="xs" aria-hidden>
            <Text size="xs" fw={700} flex={1}>
              09:41
            </Text>
            {[mdiSignal, mdiWifi, mdiBattery80].map((path) => (
              <Icon key={path} path={path} size={14} />
            ))}
          </Group>
          <Group gap={0} mt="sm" wrap="nowrap">
            <Icon path={mdiArrowLeft} />
            <Text fz={17} fw={800} ta="center" flex={1} pr={20}>
              {screenTitle}
            </Text>
          </Group>
        </div>
        <div className={classes.screen} tabIndex={0}>
          <Stack gap="sm">{children}</Stack>
        </div>
        {footer && (
          <Stack gap="xs" className={classes.footer}>
            {footer}
          </Stack>
        )}
      </div>
    </section>
  );
}

interface PreviewButtonProps {
  icon: string;
  label: string;
  isPrimary?: boolean;
}

export function PreviewButton({ icon, label, isPrimary }: PreviewButtonProps) {
  return (
    <div className={classes.button} data-primary={isPrimary}>
      <Icon path={icon} />
      {label}
    </div>
  );
}

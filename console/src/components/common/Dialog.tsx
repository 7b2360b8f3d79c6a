import { Modal, type ModalProps } from '@mantine/core';
import { useEffect, useState } from 'react';

type DialogProps = Omit<ModalProps, 'opened'> & { title: string };

/** A modal that is open while mounted, so that its state starts afresh each time. */
export function Dialog(modalProps: DialogProps) {
  // Mantine restores focus when `opened` changes, but not on unmount.
  const [opener] = useState(getOpener);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);

  return <Modal opened size={480} returnFocus={false} {...modalProps} />;
}

/** Returns the focused element, or the menu's button for a menu item, which is about to unmount. */
function getOpener(): HTMLElement | null {
  const element = document.activeElement;
  if (!(element instanceof HTMLElement)) return null;
  const menuButtonId = element.closest('[role="menu"]')?.getAttribute('aria-labelledby');
  return menuButtonId ? document.getElementById(menuButtonId) : element;
}

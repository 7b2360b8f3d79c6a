import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useRef } from 'react';

import { Dialog } from '@/components/common';
import { i18n } from '@/i18n';
import { fonts, radius, spacing, useTheme } from '@/theme';
import type { DatePickerProps } from '@/types/adapters';

export function DateInputDialog(props: DatePickerProps) {
  const { title, mode, initialValue, maximumDate, onConfirm, onCancel } = props;
  const { colors, isDark } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm";

  function confirmValue() {
    if (inputRef.current?.reportValidity()) onConfirm(parseISO(inputRef.current.value));
  }

  return (
    <Dialog
      isVisible
      title={title}
      confirmLabel={i18n.t('actions.done')}
      onConfirm={confirmValue}
      onCancel={onCancel}
    >
      <input
        ref={inputRef}
        required
        data-testid="date-input"
        aria-label={title}
        type={mode === 'date' ? 'date' : 'datetime-local'}
        defaultValue={lightFormat(initialValue, pattern)}
        max={maximumDate && lightFormat(maximumDate, pattern)}
        style={{
          padding: spacing.lg,
          border: `1px solid ${colors.outline}`,
          borderRadius: radius.card,
          background: colors.card,
          font: `15px ${fonts.medium}`,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </Dialog>
  );
}

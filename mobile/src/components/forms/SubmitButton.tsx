import type { ComponentProps } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/common';

/** Shows progress while the enclosing form submits. */
export function SubmitButton(props: Omit<ComponentProps<typeof Button>, 'isLoading'>) {
  const { isSubmitting } = useFormState();
  return <Button {...props} isLoading={isSubmitting} />;
}

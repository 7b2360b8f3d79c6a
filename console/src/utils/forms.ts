import type { SubmitEvent } from 'react';
import { flushSync } from 'react-dom';

/** The result of Mantine's `form.onSubmit`. */
export type SubmitHandler = (event: SubmitEvent<HTMLFormElement>) => void;

/** Calls `onSubmit` unless an input is incomplete, then focuses the first invalid field. */
export function submitForm(event: SubmitEvent<HTMLFormElement>, onSubmit: SubmitHandler): void {
  const form = event.currentTarget;
  // A partly typed date has an empty value, and would be saved as no date.
  const inputs = [...form.querySelectorAll('input')];
  const incompleteInput = inputs.find((input) => input.validity.badInput);
  if (incompleteInput) {
    event.preventDefault();
    incompleteInput.reportValidity();
    return;
  }
  flushSync(() => onSubmit(event));
  form.querySelector<HTMLElement>('[aria-invalid="true"], [data-invalid]')?.focus();
}

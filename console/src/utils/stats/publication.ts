import { toDateInput } from '@/utils/dates';
import { validateLength } from '@/utils/text';

export interface PublicationValues {
  source: string;
  publishedAt: string;
}

export const PUBLICATION_RULES = {
  source: validateLength(1, 200),
  publishedAt: (date: string) => {
    if (!date) return 'Enter the date.';
    return date > toDateInput(new Date()) ? 'This cannot be in the future.' : null;
  },
};

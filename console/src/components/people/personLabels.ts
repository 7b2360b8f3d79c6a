import type { PersonKind } from '@qapha/api-types';

import type { Tint } from '@/theme/colors';

export const PEOPLE_LIST_LINK = { to: '/people', label: 'People of interest' };

export const PERSON_KIND_LABELS: Record<PersonKind, string> = {
  missing: 'Missing',
  unknown: 'Unknown',
  wanted: 'Wanted',
};

export const PERSON_KIND_TINTS: Record<PersonKind, Tint> = {
  missing: 'amber',
  unknown: 'blue',
  wanted: 'violet',
};

export function formatPersonName(name: string | undefined): string {
  return name?.trim() || 'Unidentified';
}

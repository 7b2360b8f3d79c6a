import type { PersonKind } from '@qapha/api-types';

import type { Tint } from '@/theme';

export const PERSON_TINTS: Record<PersonKind, Tint> = {
  missing: 'amber',
  unknown: 'blue',
  wanted: 'violet',
};

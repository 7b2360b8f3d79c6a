import { type FormValidateInput, isNotEmpty } from '@mantine/form';
import type { PersonInput, PersonKind, Province, StaffPerson } from '@qapha/api-types';

import type { VersionedValues } from '@/components/content/useContentEditor';
import { toDateInput } from '@/utils/dates';
import { validateLength } from '@/utils/text';

export const MAX_DESCRIPTION_LENGTH = 1000;

export type PersonValues = VersionedValues & {
  kind: PersonKind;
  name: string;
  ageOrDescription: string;
  imageId: string;
  dateReported: string;
  stationId: string;
  /** For the preview only. */
  stationName: string;
  caseNumber: string;
  province: Province | '';
};

export function toPersonValues(person?: StaffPerson): PersonValues {
  return {
    version: person?.version,
    kind: person?.kind ?? 'missing',
    name: person?.name ?? '',
    ageOrDescription: person?.ageOrDescription ?? '',
    imageId: person?.imageId ?? '',
    dateReported: person?.dateReported ?? toDateInput(new Date()),
    stationId: person?.stationId ?? '',
    stationName: person?.stationName ?? '',
    caseNumber: person?.caseNumber ?? '',
    province: person?.province ?? '',
  };
}

/** `values` must have passed `PERSON_RULES`. */
export function toPersonInput({
  stationName: _stationName,
  province,
  ...fields
}: PersonValues): PersonInput {
  if (!province) throw new Error('province is empty after validation');
  return { ...fields, province };
}

export const PERSON_RULES: FormValidateInput<PersonValues> = {
  name: validateLength(0, 100),
  ageOrDescription: validateLength(1, MAX_DESCRIPTION_LENGTH),
  imageId: isNotEmpty('Choose a photo.'),
  dateReported: (date) => {
    if (!date) return 'Choose a date.';
    return date > toDateInput(new Date()) ? 'This cannot be in the future.' : null;
  },
  stationId: isNotEmpty('Choose a station.'),
  caseNumber: validateLength(1, 50),
  province: isNotEmpty('Choose a province.'),
};

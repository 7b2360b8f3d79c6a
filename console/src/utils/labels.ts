import type { ComplaintType, Province, SubmissionStatus, TipOffCategory } from '@qapha/api-types';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

/** Turns a label map into the `data` of a select, in the map's order. */
export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** Narrows untrusted text, such as a URL parameter, to the value of one of `options`. */
export function findOptionValue<Value extends string>(
  options: Option<Value>[],
  text: string | null,
): Value | undefined {
  return options.find((option) => option.value === text)?.value;
}

export const PROVINCE_LABELS: Record<Province, string> = {
  EC: 'Eastern Cape',
  FS: 'Free State',
  GP: 'Gauteng',
  KZN: 'KwaZulu-Natal',
  LP: 'Limpopo',
  MP: 'Mpumalanga',
  NC: 'Northern Cape',
  NW: 'North West',
  WC: 'Western Cape',
};

export const CATEGORY_LABELS: Record<TipOffCategory, string> = {
  murder: 'Murder',
  assault: 'Assault',
  robbery: 'Robbery',
  burglary: 'Burglary',
  vehicleCrime: 'Vehicle crime',
  drugs: 'Drugs',
  firearms: 'Firearms',
  gangActivity: 'Gang activity',
  kidnapping: 'Kidnapping',
  sexualOffence: 'Sexual offence',
  familyViolence: 'Family violence',
  childAbuse: 'Child abuse',
  fraud: 'Fraud',
  corruption: 'Corruption',
  policeMisconduct: 'Police misconduct',
  stockTheft: 'Stock theft',
  personOfInterest: 'Person of interest',
  other: 'Other',
};

export const COMPLAINT_TYPE_LABELS: Record<ComplaintType, string> = {
  rudeness: 'Rudeness',
  delay: 'Delay',
  refusedService: 'Refused service',
  corruption: 'Corruption',
  other: 'Other',
};

export const STATUS_LABELS: Record<SubmissionStatus, string> = {
  Received: 'Received',
  UnderReview: 'Under review',
  Referred: 'Referred',
  Assigned: 'Assigned',
  Investigating: 'Investigating',
  Resolved: 'Resolved',
  Closed: 'Closed',
};

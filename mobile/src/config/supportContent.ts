import { HELPLINES } from './helplines';

/** Time in the background after which the support flow exits by itself. */
export const SUPPORT_TIMEOUT_MINUTES = 10;

export const HELP_SECTION_IDS = [
  'afterRape',
  'protectionOrder',
  'safetyPlan',
  'children',
  'phoneSafety',
] as const;

/** Interpolated into the help text, so that no translation retypes a number or a time limit. */
export const HELP_TEXT_VALUES = {
  ...HELPLINES,
  pepStartHours: 72,
  pepCourseDays: 28,
  applicationForm: '6',
  confidentialForm: '6A',
};

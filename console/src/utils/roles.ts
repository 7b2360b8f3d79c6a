import type { StaffRole } from '@qapha/api-types';

// These lists decide only what the console offers. The server enforces access.
export const TIP_OFF_ROLES: StaffRole[] = ['operator', 'investigator', 'admin'];
export const COMPLAINT_ROLES: StaffRole[] = ['investigator', 'admin'];
export const PUBLISHING_ROLES: StaffRole[] = ['publisher', 'admin'];

export const ROLE_LABELS: Record<StaffRole, string> = {
  operator: 'Operator',
  investigator: 'Investigator',
  publisher: 'Publisher',
  admin: 'Admin',
};

export const ROLE_DESCRIPTIONS: Record<StaffRole, string> = {
  operator: 'Tip-offs, except those about corruption or police misconduct',
  investigator: 'Complaints, and tip-offs about corruption or police misconduct',
  publisher: 'Alerts, people, stations, statistics and pages',
  admin: 'Everything, including staff, the audit log and retention',
};

import type { AuditAction } from '@qapha/api-types';

import type { Tint } from '@/theme/colors';

export const AUDIT_ACTION_LABELS: Record<AuditAction, string> = {
  signedIn: 'Signed in',
  signInFailed: 'Sign-in failed',
  signedOut: 'Signed out',
  passwordChanged: 'Changed password',
  totpEnrolled: 'Set up two-step sign-in',
  recoveryCodeUsed: 'Used a recovery code',
  recoveryCodesReplaced: 'Replaced recovery codes',
  submissionViewed: 'Viewed record',
  photoViewed: 'Viewed photo',
  reporterRevealed: 'Revealed reporter',
  statusChanged: 'Changed status',
  assigneeChanged: 'Changed assignee',
  priorityChanged: 'Changed priority',
  duplicateChanged: 'Changed duplicate link',
  legalHoldChanged: 'Changed legal hold',
  replySent: 'Sent reply',
  noteAdded: 'Added note',
  referred: 'Referred',
  referralSheetExported: 'Opened referral sheet',
  phoneTipOffEntered: 'Entered phone tip-off',
  overviewExported: 'Exported overview',
  templateChanged: 'Changed template',
  staffCreated: 'Added staff member',
  staffChanged: 'Changed staff member',
  staffReset: 'Reset sign-in',
  retentionChanged: 'Changed retention',
  submissionsPurged: 'Deleted old records',
  contentCreated: 'Published content',
  contentChanged: 'Changed content',
  contentWithdrawn: 'Withdrew content',
  contentRestored: 'Restored content',
  notificationSent: 'Sent notification',
  dataImported: 'Imported data',
};

/** Highlights the actions that a reviewer looks for; all others are grey. */
export const AUDIT_ACTION_TINTS: Partial<Record<AuditAction, Tint>> = {
  signInFailed: 'red',
  submissionsPurged: 'red',
  reporterRevealed: 'amber',
  recoveryCodeUsed: 'amber',
  staffReset: 'amber',
  retentionChanged: 'amber',
  referred: 'violet',
  referralSheetExported: 'violet',
  overviewExported: 'violet',
  replySent: 'blue',
  notificationSent: 'blue',
};

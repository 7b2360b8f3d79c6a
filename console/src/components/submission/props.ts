import type { StaffSubmission } from '@qapha/api-types';

export interface SubmissionProps {
  submission: StaffSubmission;
}

export interface SubmissionDialogProps extends SubmissionProps {
  onClose: () => void;
}

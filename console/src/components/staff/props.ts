import type { StaffMember } from '@qapha/api-types';

export interface MemberDialogProps {
  member: StaffMember;
  onClose: () => void;
}

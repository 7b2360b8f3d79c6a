import { validateLength } from '@/utils/text';

export const validateMemberName = validateLength(1, 100);

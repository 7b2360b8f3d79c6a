import { useState } from 'react';

import { hasProblemCode } from '@/api/problem';

/**
 * Returns the version that the staff member saw when a dialog opened, so that a live update behind
 * the dialog still causes a conflict. Once `error` has reported it, returns `currentVersion`.
 */
export function useReviewedVersion(currentVersion: number, error: unknown): number {
  const [initialVersion] = useState(currentVersion);
  return hasProblemCode(error, 'versionConflict') ? currentVersion : initialVersion;
}

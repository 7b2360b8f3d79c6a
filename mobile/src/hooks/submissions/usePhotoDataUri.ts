import { useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/useServices';
import type { PhotoDataUri } from '@/types/adapters';
import type { PhotoAttachment } from '@/types/submissions';

import { useSubmissionSession } from './useSubmissionSession';

/** Decrypts a stored photo into component state, which keeps it out of every cache. */
export function usePhotoDataUri({
  fileName,
  dataUri,
}: Partial<PhotoAttachment>): PhotoDataUri | undefined {
  const { repository } = useSubmissionSession();
  const { crashReporter } = useAdapters();
  const [storedDataUri, setStoredDataUri] = useState<PhotoDataUri>();
  useEffect(() => {
    if (dataUri || !fileName) return;
    repository.readPhoto(fileName).then(setStoredDataUri, crashReporter.reportError);
  }, [repository, fileName, dataUri, crashReporter]);
  return dataUri ?? storedDataUri;
}

import type { Adapters, EncryptionAdapter, PhotoDataUri } from '@/types/adapters';
import type { PhotoAttachment } from '@/types/submissions';

import { setDraft } from './submissionData';
import type { SubmissionRepository } from './SubmissionRepository';

export function createAttachments(
  encryption: EncryptionAdapter,
  dataUris: PhotoDataUri[],
): PhotoAttachment[] {
  return dataUris.map((dataUri) => ({ fileName: encryption.generateUuid(), dataUri }));
}

/**
 * Android can destroy the app while the system picker is open. This adds the selection to the
 * draft that opened the picker, and drops a selection made for a form without a draft.
 */
export async function restorePickedPhotos(
  { photoPicker, encryption }: Adapters,
  repository: SubmissionRepository,
): Promise<void> {
  const photos = createAttachments(encryption, await photoPicker.getPendingPhotos());
  const { pickerDraftKey, drafts } = repository.getData();
  const draft = pickerDraftKey && drafts[pickerDraftKey];
  if (!draft || !('photos' in draft)) return;

  const values = { ...draft, photos: [...draft.photos, ...photos] };
  await repository.commitChange(
    (data) => setDraft({ ...data, pickerDraftKey: undefined }, pickerDraftKey, values),
    { photos },
  );
}

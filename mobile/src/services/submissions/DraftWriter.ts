import type { DraftKey, DraftValues } from '@/types/submissions';

import { getDraftPhotos, removeDraft, setDraft } from './submissionData';
import type { SubmissionRepository } from './SubmissionRepository';

const SAVE_INTERVAL_MS = 400;

/** Saves one form's draft while the user types, at most once per `SAVE_INTERVAL_MS`. */
export class DraftWriter {
  private pendingValues?: DraftValues;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly repository: SubmissionRepository,
    private readonly key: DraftKey,
    private readonly blankValues: DraftValues,
    private readonly onError: () => void,
  ) {}

  scheduleSave(values: DraftValues): void {
    this.pendingValues = { ...values };
    this.timer ??= setTimeout(() => void this.flushSave(), SAVE_INTERVAL_MS);
  }

  cancelSave(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.pendingValues = undefined;
  }

  async flushSave(): Promise<void> {
    if (this.pendingValues) await this.saveDraft(this.pendingValues, { isPickerOpen: false });
  }

  /** A blank form has no draft, unless `restorePickedPhotos` may need one. Never rejects. */
  async saveDraft(values: DraftValues, { isPickerOpen }: { isPickerOpen: boolean }): Promise<void> {
    this.cancelSave();
    const photos = getDraftPhotos(values);
    const isBlank =
      photos.length === 0 && JSON.stringify(values) === JSON.stringify(this.blankValues);
    const pickerDraftKey = isPickerOpen ? this.key : undefined;
    await this.repository
      .commitChange(
        (data) =>
          isBlank && !isPickerOpen
            ? removeDraft(data, this.key)
            : setDraft({ ...data, pickerDraftKey }, this.key, values),
        { photos },
      )
      .catch(this.onError);
  }
}

import { createStore } from 'zustand/vanilla';

import type { PrivateStorage } from '@/services/storage/PrivateStorage';
import type { PhotoDataUri } from '@/types/adapters';
import type { Credentials, PhotoAttachment, SubmissionData } from '@/types/submissions';
import { Mutex } from '@/utils/mutex';

import { EMPTY_SUBMISSION_DATA, listReferencedNames } from './submissionData';

const DOCUMENT_NAME = 'submissions';
/** Threads are a file because they can outgrow Android's 2 MB limit for an AsyncStorage value. */
const THREADS_FILE_NAME = 'threads';

/** Values that a transition refers to by name. They are written before the document. */
interface CommitAttachments {
  photos?: PhotoAttachment[];
  credentialsById?: Record<string, Credentials>;
}

/**
 * Persists drafts, the queue and the submission index as one document, so that moving a report
 * from one to the next is atomic. `store` only ever holds data that has been written.
 */
export class SubmissionRepository {
  readonly store = createStore<SubmissionData>(() => EMPTY_SUBMISSION_DATA);
  private readonly mutex = new Mutex();
  private isOpen = false;

  constructor(private readonly storage: PrivateStorage) {}

  loadData(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const document = await this.storage.readDocument<SubmissionData>(DOCUMENT_NAME);
      // Threads are copies of server records, so a damaged file must not block the PINs and queue.
      const threads = await this.storage
        .readFile<SubmissionData['threads']>(THREADS_FILE_NAME)
        .catch(() => undefined);
      const data = { ...EMPTY_SUBMISSION_DATA, ...document };
      // A crash between the two writes of a commit can leave a thread without its submission.
      const threadEntries = Object.entries(threads ?? {}).filter(([threadId]) =>
        data.submissions.some(({ id }) => id === threadId),
      );
      this.store.setState({ ...data, threads: Object.fromEntries(threadEntries) }, true);
      await this.removeUnreferenced();
      this.isOpen = true;
    });
  }

  /** Waits for pending commits and makes later ones reject. */
  closeRepository(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.isOpen = false;
    });
  }

  getData(): SubmissionData {
    return this.store.getState();
  }

  readCredentials(submissionId: string): Promise<Credentials | undefined> {
    return this.storage.readSecret(submissionId);
  }

  readPhoto(fileName: string): Promise<PhotoDataUri | undefined> {
    return this.storage.readFile(fileName);
  }

  /** Persists the result of `transition`, then deletes the files and secrets that it dropped. */
  commitChange(
    transition: (data: SubmissionData) => SubmissionData,
    attachments: CommitAttachments = {},
  ): Promise<SubmissionData> {
    return this.mutex.runExclusive(async () => {
      if (!this.isOpen) throw new Error('commitChange requires a loaded, open repository');
      const previousData = this.getData();
      const data = transition(previousData);
      const { threads, ...document } = data;

      await this.writeAttachments(attachments);
      if (threads !== previousData.threads)
        await this.storage.writeFile(THREADS_FILE_NAME, threads);
      await this.storage.writeDocument(DOCUMENT_NAME, document);
      this.store.setState(data, true);
      await this.removeUnreferenced();
      return data;
    });
  }

  private async writeAttachments({ photos = [], credentialsById = {} }: CommitAttachments) {
    const storedNames = listReferencedNames(this.getData());
    for (const { fileName, dataUri } of photos) {
      if (dataUri && !storedNames.includes(fileName))
        await this.storage.writeFile(fileName, dataUri);
    }
    for (const [submissionId, credentials] of Object.entries(credentialsById)) {
      await this.storage.writeSecret(submissionId, credentials);
    }
  }

  /** Never rejects, since the change is already committed. The next commit or launch repeats it. */
  private removeUnreferenced(): Promise<void> {
    const data = this.getData();
    const referencedNames = new Set(listReferencedNames(data));
    if (Object.keys(data.threads).length > 0) referencedNames.add(THREADS_FILE_NAME);
    return this.storage.removeUnreferenced(referencedNames).catch(() => undefined);
  }
}

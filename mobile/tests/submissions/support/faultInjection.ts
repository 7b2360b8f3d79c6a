import axios, { AxiosError } from 'axios';
import { setTimeout as yieldToEventLoop } from 'node:timers/promises';

import { createSession } from './queueHarness';

const sendRequest = axios.getAdapter('http');

/**
 * Creates one launch in which every request and storage call is a step that `getNextFault` can
 * disturb. `failBefore` on a request is a lost request, and `failAfter` a lost response. After
 * `killBefore` or `killAfter`, no step of the launch ever returns.
 */
function createFaultyLaunch(device, getNextFault) {
  const launch = { isKilled: false };

  async function applyFault(fault, phase) {
    if (fault === `kill${phase}`) launch.isKilled = true;
    if (launch.isKilled) await new Promise(() => {});
    if (fault === `fail${phase}`) throw new AxiosError('Injected fault', AxiosError.ERR_NETWORK);
  }

  const wrapStep =
    (step) =>
    async (...parameters) => {
      const fault = launch.isKilled ? undefined : getNextFault();
      await applyFault(fault, 'Before');
      const result = await step(...parameters);
      await applyFault(fault, 'After');
      return result;
    };

  const wrapMethods = (adapter) =>
    Object.fromEntries(Object.entries(adapter).map(([name, method]) => [name, wrapStep(method)]));

  const { secureStorage, files, encryption } = device.adapters;
  launch.session = createSession({
    httpAdapter: wrapStep(sendRequest),
    adapters: {
      ...device.adapters,
      secureStorage: wrapMethods(secureStorage),
      files: wrapMethods(files),
      // Encryption directly precedes each AsyncStorage write, so it stands for that step.
      encryption: { ...encryption, encryptText: wrapStep(encryption.encryptText) },
    },
  });
  return launch;
}

/** Acts as a user who sends each draft that the phone still shows, and retries until none is left. */
async function sendDrafts(launch, contentsByDraftKey) {
  const { repository, queue, store } = launch.session;
  while (store.getState().loadStatus !== 'ready') await launch.session.openSession();

  for (const [draftKey, content] of Object.entries(contentsByDraftKey)) {
    while (repository.getData().drafts[draftKey]) {
      await queue.enqueueItem({ ...content, draftKey }).catch(() => {});
    }
  }
  launch.hasEnqueuedAll = true;
}

/** Relaunches after every kill until the queue is empty. Returns the number of steps taken. */
export async function sendDraftsWithFaults(device, contentsByDraftKey, faults) {
  let stepCount = 0;
  let launch;
  do {
    launch = createFaultyLaunch(device, () => faults[stepCount++]);
    const { queue, repository } = launch.session;
    void sendDrafts(launch, contentsByDraftKey);
    const isIdle = () =>
      launch.hasEnqueuedAll &&
      repository.getData().queue.every(({ status }) => status === 'rejected') &&
      Object.values(queue.progressStore.getState()).every(({ isSending }) => !isSending);
    while (!launch.isKilled && !isIdle()) {
      queue.retryWaitingItems();
      await yieldToEventLoop();
    }
    queue.stopSending();
  } while (launch.isKilled);
  return stepCount;
}

import { setStatus } from '@qapha/dev/memory-server';
import { waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '../support/fakeDevice';
import { listRequests, listServerRecords, server } from './support/memoryServer';
import {
  createTipOffContent,
  createUpdateContent,
  deliverTipOff,
  openSession,
  waitForEmptyQueue,
  waitForFailure,
} from './support/queueHarness';

let device;
let session;

beforeEach(async () => {
  device = createFakeDevice();
  session = await openSession(device);
});

async function enqueueFailingItem(content = createTipOffContent()) {
  return waitForFailure(session, await session.queue.enqueueItem(content));
}

describe('a tip-off', () => {
  it('is replaced by its ref and PIN once acknowledged', async () => {
    const id = await deliverTipOff(session);

    const [{ submission, pin, ownerToken }] = listServerRecords();
    expect(session.repository.getData().submissions).toMatchObject([{ id, ref: submission.ref }]);
    expect(await session.repository.readCredentials(id)).toEqual({ token: ownerToken, pin });
  });

  it('gets a token of its own', async () => {
    await deliverTipOff(session);
    await deliverTipOff(session);

    const [first, second] = listServerRecords();
    expect(first.ownerToken).not.toBe(second.ownerToken);
  });

  it('is not posted before its token is stored', async () => {
    device.adapters.secureStorage.setItem.mockRejectedValue(new Error('Keychain unavailable'));

    await enqueueFailingItem();

    expect(listRequests('POST /tipoffs')).toEqual([]);
  });

  it.each([
    [503, 'unavailable'],
    [500, 'internal'],
    [429, 'rateLimited'],
    [408, 'requestTimeout'],
    [404, undefined],
  ])('stays queued after status %i with problem code %s', async (status, code) => {
    server.refuseNextRequest('POST /tipoffs', status, code);
    expect(await enqueueFailingItem()).toMatchObject({ status: 'frozen' });

    session.queue.retryWaitingItems();

    await waitForEmptyQueue(session);
    expect(listServerRecords()).toHaveLength(1);
  });

  it('is rejected with the field errors of a 422', async () => {
    const item = await enqueueFailingItem(createTipOffContent({ description: 'Short' }));

    expect(item.rejection).toEqual({ reason: 'invalid', fieldErrors: { description: 'tooShort' } });
  });

  it('does not wait for another submission that is stalled', async () => {
    server.delayNextResponse('POST /media');
    await session.queue.enqueueItem(createTipOffContent({ photoCount: 1 }));

    const id = await session.queue.enqueueItem(createTipOffContent());

    await waitFor(() => expect([...server.state.submissions.keys()]).toEqual([id]));
  });

  it('leaves no token behind when it is discarded during its sign-in', async () => {
    const releaseResponse = server.delayNextResponse('POST /auth/anonymous');
    const id = await session.queue.enqueueItem(createTipOffContent());

    await session.queue.discardItem(id);
    releaseResponse();

    await waitFor(() => expect(session.queue.progressStore.getState()[id].isSending).toBe(false));
    expect([...device.keychain.keys()]).toEqual(['encryptionKey']);
    expect(listServerRecords()).toEqual([]);
  });
});

describe('editing', () => {
  it('is refused once a POST has gone unanswered', async () => {
    server.dropNextResponse('POST /tipoffs');
    const { id } = await enqueueFailingItem();

    expect(await session.queue.pauseItem(id)).toBe(false);
  });

  it('sends only the edited version of an item that was never posted', async () => {
    const description = 'The corrected description of the incident.';
    server.dropNextRequest('POST /auth/anonymous');
    const { id } = await enqueueFailingItem();

    expect(await session.queue.pauseItem(id)).toBe(true);
    await session.queue.enqueueItem({
      ...createTipOffContent({ description }),
      replacedItemId: id,
    });

    await waitForEmptyQueue(session);
    expect(listServerRecords()).toMatchObject([{ submission: { description } }]);
  });

  it('keeps the item paused across a relaunch', async () => {
    server.dropNextRequest('POST /auth/anonymous');
    const { id } = await enqueueFailingItem();
    await session.queue.pauseItem(id);

    const { repository, queue } = await openSession(device);

    expect(repository.getData().queue).toMatchObject([{ id, status: 'paused' }]);
    expect(queue.progressStore.getState()).toEqual({});
  });
});

describe('photos', () => {
  it('are not uploaded again on a retry', async () => {
    server.dropNextRequest('POST /tipoffs');
    const { id } = await enqueueFailingItem(createTipOffContent({ photoCount: 2 }));

    await session.queue.retryItem(id);

    await waitForEmptyQueue(session);
    expect(listRequests('POST /media')).toHaveLength(2);
  });

  it('are uploaded again after the server has deleted them', async () => {
    server.dropNextRequest('POST /tipoffs');
    const { id } = await enqueueFailingItem(createTipOffContent({ photoCount: 1 }));
    server.state.photos.clear();

    await session.queue.retryItem(id);

    await waitForEmptyQueue(session);
    expect(server.state.photos.size).toBe(1);
    expect(listServerRecords()[0].submission.photoIds).toEqual([...server.state.photos.keys()]);
  });

  it('that the server accepts are kept when a refused one is left out', async () => {
    server.refuseNextRequest('POST /media', 422, 'validationFailed', { file: 'invalid' });
    const { id } = await enqueueFailingItem(createTipOffContent({ photoCount: 3 }));

    await session.queue.sendWithoutFailedPhotos(id);

    await waitForEmptyQueue(session);
    expect(listServerRecords()[0].submission.photoIds).toHaveLength(2);
  });
});

describe('updates', () => {
  let submissionId;
  let serverRecord;

  beforeEach(async () => {
    submissionId = await deliverTipOff(session);
    [serverRecord] = listServerRecords();
  });

  it('arrive in order when the first one needs a retry', async () => {
    server.dropNextRequest('/messages');
    await enqueueFailingItem(createUpdateContent(submissionId, 'First'));
    await session.queue.enqueueItem(createUpdateContent(submissionId, 'Second'));

    await waitForEmptyQueue(session);

    expect(serverRecord.submission.messages.map(({ body }) => body)).toEqual(['First', 'Second']);
  });

  it('keep their text when the submission was closed meanwhile', async () => {
    setStatus(serverRecord.submission, 'Closed');

    const item = await enqueueFailingItem(createUpdateContent(submissionId, 'Late'));

    expect(item).toMatchObject({ status: 'rejected', payload: { fields: { body: 'Late' } } });
  });

  it('count as sent when the submission was closed after a lost response', async () => {
    server.dropNextResponse('/messages');
    const { id } = await enqueueFailingItem(createUpdateContent(submissionId, 'In time'));
    setStatus(serverRecord.submission, 'Closed');

    await session.queue.retryItem(id);

    await waitForEmptyQueue(session);
    expect(serverRecord.submission.messages).toHaveLength(1);
  });
});

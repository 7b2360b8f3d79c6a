import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, setOnline } from '../support';
import { listRequests, listServerRecords, server } from './support/memoryServer';
import {
  addLibraryPhoto,
  enterText,
  fillTipOff,
  openScreen,
  sendTipOff,
} from './support/screenActions';

async function expectReceiptOf({ submission, pin }) {
  expect(await screen.findByText(submission.ref)).toBeVisible();
  expect(await screen.findByLabelText(`Private PIN ${[...pin].join(' ')}`)).toBeVisible();
}

async function queueTipOffOffline() {
  await setOnline(false);
  const app = await openScreen('TipOffForm');
  await fillTipOff();
  await pressButton('Send anonymously');
  await screen.findByRole('heading', { name: 'Waiting to send' });
  return app;
}

it('shows the ref and PIN, and leads to My Submissions', async () => {
  const { app, record } = await sendTipOff();
  await expectReceiptOf(record);

  await pressButton('Go to my submissions');

  expect(await screen.findByText('Received')).toBeVisible();
  expect(app.getRouteNames()).toEqual(['Home', 'MySubmissions']);
});

it('sends a tip-off from a fresh offline install once the network returns', async () => {
  await queueTipOffOffline();

  await setOnline(true);

  await screen.findByText('Tip-off received');
  expect(listServerRecords()).toHaveLength(1);
});

it('says so when Retry fails too', async () => {
  await queueTipOffOffline();

  await pressButton('Retry');

  expect(await screen.findByText(/^It still did not go through/)).toBeOnTheScreen();
});

it('lets a waiting tip-off be edited', async () => {
  const description = 'The corrected description of the incident.';
  await queueTipOffOffline();
  await pressButton('Edit');
  await enterText('What happened?', description);
  await setOnline(true);

  await pressButton('Send anonymously');

  await screen.findByText('Tip-off received');
  expect(listServerRecords()).toMatchObject([{ submission: { description } }]);
});

it('lets a waiting tip-off be discarded', async () => {
  await queueTipOffOffline();

  await pressButton('Discard');
  await pressButton('Yes, discard it');

  expect(await screen.findByText('Follow up or recover a report')).toBeVisible();
});

it('shows "Waiting to send" and Retry when the server never answers', async () => {
  const app = await openScreen('TipOffForm');
  await fillTipOff();
  // Only the first request's timeout is shortened; its automatic retry stays unanswered.
  let configuredTimeoutMs;
  app.services.http.interceptors.request.use((config) => {
    if (config.url !== '/tipoffs' || configuredTimeoutMs) return config;
    configuredTimeoutMs = config.timeout;
    return { ...config, timeout: 150 };
  });
  server.delayNextResponse('POST /tipoffs');
  server.delayNextResponse('POST /tipoffs');

  await pressButton('Send anonymously');

  expect(await screen.findByRole('heading', { name: 'Waiting to send' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(configuredTimeoutMs).toBe(15_000);
});

it('has one record, its ref and its PIN after a lost response and a relaunch', async () => {
  const app = await openScreen('TipOffForm');
  await fillTipOff();
  server.delayNextResponse('POST /tipoffs');
  await pressButton('Send anonymously');
  await waitFor(() => expect(listServerRecords()).toHaveLength(1));

  await app.relaunch();
  await pressButton(/^My submissions/);
  await pressButton(/See your PIN/);

  await expectReceiptOf(listServerRecords()[0]);
  expect(listServerRecords()).toHaveLength(1);
});

it('sends one tip-off with one photo across four relaunches', async () => {
  const interruptions = [
    ['POST /media', 1],
    ['POST /media', 2],
    ['POST /tipoffs', 1],
    ['POST /tipoffs', 2],
  ];
  interruptions.forEach(([route]) => server.delayNextResponse(route));
  let app = await openScreen('TipOffForm');
  await fillTipOff();
  await addLibraryPhoto();
  await pressButton('Send anonymously');

  for (const [route, requestCount] of interruptions) {
    await waitFor(() => expect(listRequests(route).length).toBe(requestCount));
    app = await app.relaunch();
  }

  await pressButton(/^My submissions/);
  await screen.findByText('Received');
  expect(listServerRecords()).toMatchObject([{ submission: { photoIds: [expect.any(String)] } }]);
});

it('sends without a photo that failed to upload', async () => {
  await openScreen('TipOffForm');
  await fillTipOff();
  await addLibraryPhoto();
  server.dropNextRequest('POST /media');
  server.delayNextResponse('POST /media');
  await pressButton('Send anonymously');

  await pressButton('Send without the photo');

  await screen.findByText('Tip-off received');
  expect(listServerRecords()).toMatchObject([{ submission: { photoIds: [] } }]);
});

import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice, pressButton, renderApp } from '../support';

const DESCRIPTION = 'A white bakkie stops behind the taxi rank.';
const renderError = new Error('Render failed');

async function crashWhileTyping() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createFakeDevice();
  device.adapters.DatePicker = () => {
    throw renderError;
  };
  await renderApp({ device });
  await pressButton('Send a tip-off');
  fireEvent.changeText(await screen.findByLabelText('What happened?'), DESCRIPTION);
  await pressButton(/^When/);
  return device;
}

test('a crash is reported and shows the recovery screen', async () => {
  const device = await crashWhileTyping();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(device.adapters.crashReporter.reportError).toHaveBeenCalledWith(renderError);
});

test('the draft survives a crash', async () => {
  await crashWhileTyping();

  await pressButton('Back to Home');
  await screen.findByText('1 on this phone');
  await pressButton('Send a tip-off');

  expect(await screen.findByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
});

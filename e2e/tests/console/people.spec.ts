import type { PersonOfInterest, Station } from '@qapha/api-types';

import {
  choosePicture,
  clickButton,
  confirmDialog,
  createPerson,
  fetchPublicList,
  fillPerson,
  getPreview,
} from './support/content';
import { expect, test } from './support/fixtures';
import { createTipOff, createUniqueWord } from './support/records';

test('a person is published with a PNG photo and the station’s province', async ({
  backend,
  openConsole,
}) => {
  const name = createUniqueWord();
  const [station] = await fetchPublicList<Station>(backend, '/stations');
  const page = await openConsole('publisher');
  await page.goto('/console/people/new');
  await fillPerson(
    page,
    name,
    station.name,
    await page.screenshot({ type: 'png', caret: 'initial' }),
  );
  await expect(getPreview(page)).toContainText(name);

  await clickButton(page, 'Publish');

  await expect(page.getByRole('heading', { name: 'Edit person' })).toBeVisible();
  const [person] = await fetchPublicList<PersonOfInterest>(backend, `/people?q=${name}`);
  expect(person).toMatchObject({ stationId: station.id, province: station.province });
  expect((await fetch(backend.url + person.photoUrl)).headers.get('content-type')).toBe(
    'image/jpeg',
  );
});

test('a file that is not a picture is refused in words', async ({ openConsole }) => {
  const page = await openConsole('publisher');
  await page.goto('/console/people/new');

  await choosePicture(page, Buffer.from('plain text'));

  await expect(page.getByRole('alert')).toContainText('This file is not a picture');
});

test('withdrawing a person stops the photo address', async ({ backend, openConsole }) => {
  const person = await createPerson(backend);
  const page = await openConsole('publisher');
  await page.getByRole('link', { name: 'People of interest' }).click();
  await page.getByRole('searchbox').fill(person.name!);
  await expect(page.getByRole('table').getByRole('link')).toHaveCount(1);
  await page.getByRole('link', { name: person.name }).click();

  await clickButton(page, 'Withdraw');
  await confirmDialog(page, 'Withdraw');

  await expect(page.getByRole('button', { name: 'Publish again' })).toBeVisible();
  expect((await fetch(backend.url + person.photoUrl)).status).toBe(404);
});

test('an operator sees the linked tip-offs of that role and no form', async ({
  backend,
  openConsole,
}) => {
  const person = await createPerson(backend);
  const tipOff = await createTipOff(backend, { personOfInterestId: person.id });
  await createTipOff(backend, { personOfInterestId: person.id, category: 'corruption' });
  const page = await openConsole('operator');

  await page.goto(`/console/people/${person.id}`);

  await expect(page.getByRole('region', { name: 'Linked tip-offs' }).getByRole('link')).toHaveText([
    tipOff.ref,
  ]);
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('a publisher sees no linked tip-offs', async ({ backend, openConsole }) => {
  const person = await createPerson(backend);
  await createTipOff(backend, { personOfInterestId: person.id });
  const page = await openConsole('publisher');

  await page.goto(`/console/people/${person.id}`);

  await expect(getPreview(page)).toContainText(person.name!);
  await expect(page.getByText('Linked tip-offs')).toHaveCount(0);
});

test('an operator cannot open the form for a new person', async ({ openConsole }) => {
  const page = await openConsole('operator');

  await page.goto('/console/people/new');

  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
});

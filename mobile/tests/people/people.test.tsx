import { startMemoryServer } from '@qapha/dev/memory-server';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as Linking from 'expo-linking';

import { pressButton, renderApp, setOnline } from '../support';
import {
  readPersistedCache,
  readPersistedQueries,
  waitUntilPersisted,
} from '../support/publicCache';
import { createPerson } from '../support/publicRecords';

let server;
let person;

beforeEach(async () => {
  server = await startMemoryServer();
  person = createPerson({ name: 'Zoë Sample' });
  server.state.people = [
    person,
    createPerson({ name: 'Sipho Sample', province: 'KZN' }),
    createPerson({ name: 'Piet Sample', kind: 'wanted' }),
    createPerson({ name: undefined, kind: 'unknown' }),
  ];
});
afterEach(() => server.stop());

async function openPeople() {
  const app = await renderApp({ server });
  await waitUntilPersisted(app);
  await app.navigate('People');
  return app;
}

function waitForNames(expectedNames) {
  return waitFor(() => {
    const names = screen.queryAllByText(/ Sample$/).map((text) => text.props.children);
    expect(names).toEqual(expectedNames);
  });
}

function typeSearch(text) {
  fireEvent.changeText(screen.getByLabelText('Search by name'), text);
}

describe.each([
  ['online', true],
  ['offline', false],
])('%s', (_name, isOnline) => {
  beforeEach(async () => {
    await openPeople();
    await setOnline(isOnline);
  });

  test('each tab lists its kind', async () => {
    await waitForNames(['Zoë Sample', 'Sipho Sample']);
    await pressButton('Wanted', 'tab');
    await waitForNames(['Piet Sample']);
    await pressButton('Unknown', 'tab');
    expect(await screen.findByText('Unidentified')).toBeOnTheScreen();
  });

  test('searches by name', async () => {
    typeSearch('zoe');
    await waitForNames(['Zoë Sample']);
  });

  test('filters by province', async () => {
    await pressButton('Province, All provinces');
    await pressButton('KwaZulu-Natal', 'radio');
    await waitForNames(['Sipho Sample']);
  });

  test('calls the investigating station', async () => {
    await pressButton(/^Zoë Sample/);
    await pressButton('Call investigating station');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+27115550101');
  });
});

test('offers each number of a station that has several', async () => {
  person.stationPhones.push('+27115550102');
  await openPeople();
  await pressButton(/^Zoë Sample/);
  await pressButton('Call investigating station');
  await pressButton('Call 011 555 0102');
  expect(Linking.openURL.mock.calls).toEqual([['tel:+27115550102']]);
});

test('Submit information opens the tip-off form with the person', async () => {
  await openPeople();
  await pressButton(/^Zoë Sample/);
  await pressButton('Submit information');
  await screen.findByText('This tip-off is about');
  expect(screen.getByText('Zoë Sample')).toBeOnTheScreen();
});

test('loads the next page', async () => {
  server.state.people = Array.from({ length: 21 }, (_, index) =>
    createPerson({ name: `Person ${index}` }),
  );
  const app = await openPeople();
  await waitUntilPersisted(app);
  await pressButton('Show more');
  await waitFor(async () => expect(await readPersistedCache(app)).toContain('Person 20'));
});

test('a search and an opened entry leave no trace on the phone', async () => {
  const app = await openPeople();
  const readKeys = async () => (await readPersistedQueries(app)).map(({ queryHash }) => queryHash);
  const expectedKeys = await readKeys();

  typeSearch('zoe');
  await waitForNames(['Zoë Sample']);
  await pressButton(/^Zoë Sample/);
  await waitUntilPersisted(app);

  expect(await readKeys()).toEqual(expectedKeys);
  const cachePolicies = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.cachePolicy);
  expect(new Set(cachePolicies)).toEqual(new Set(['memory']));
});

describe('the next sync', () => {
  async function syncAfter(changeServerState) {
    const firstLaunch = await renderApp({ server });
    await waitUntilPersisted(firstLaunch);
    expect(await readPersistedCache(firstLaunch)).toContain('Zoë Sample');
    changeServerState();
    jest.spyOn(Image, 'clearDiskCache').mockClear();
    const app = await firstLaunch.relaunch();
    await waitFor(() =>
      expect(app.services.queryClient.getQueryState(['publicSync']).dataUpdateCount).toBe(2),
    );
    await waitUntilPersisted(app);
    return app;
  }

  test('purges an inactive person from the stored pages and the image cache', async () => {
    const app = await syncAfter(() => (person.active = false));
    const cache = await readPersistedCache(app);
    expect(cache).not.toContain(person.id);
    expect(cache).toContain('Sipho Sample');
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  test('keeps the image cache when nobody became inactive', async () => {
    await syncAfter(() => server.state.people.push(createPerson()));
    expect(Image.clearDiskCache).not.toHaveBeenCalled();
  });

  test('does not keep a restored person hidden', async () => {
    const app = await syncAfter(() => (person.active = false));
    person.active = true;
    await app.navigate('People');
    await waitForNames(['Zoë Sample', 'Sipho Sample']);
  });
});

test('says when an entry is no longer listed', async () => {
  person.active = false;
  const app = await renderApp({ server });
  await app.navigate('PersonDetail', { personId: person.id });
  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});

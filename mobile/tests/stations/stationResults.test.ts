import { calculateDistanceKm } from '@/utils/distance';
import { rankStations, searchStations } from '@/utils/stations/stationResults';
import { createStationVCard } from '@/utils/stations/vCard';

import { createStation } from '../support/publicRecords';

const ORIGIN = { lat: -26, lng: 28 };

function rankNames(stations, criteria) {
  return rankStations(stations, { filter: 'all', searchText: '', ...criteria }).map(
    ({ station }) => station.name,
  );
}

describe('calculateDistanceKm', () => {
  test.each([
    ['the same point', ORIGIN, ORIGIN, 0],
    ['one degree of latitude', ORIGIN, { lat: -27, lng: 28 }, 111.195],
    ['one degree of longitude at 60° S', { lat: -60, lng: 28 }, { lat: -60, lng: 29 }, 55.597],
    ['antipodal points', ORIGIN, { lat: 26, lng: -152 }, 20_015.114],
  ])('measures %s', (_name, origin, destination, expectedKm) => {
    expect(calculateDistanceKm(origin, destination)).toBeCloseTo(expectedKm, 2);
  });
});

describe('rankStations', () => {
  const farthestFirst = Array.from({ length: 25 }, (_, index) =>
    createStation({ name: `Station ${25 - index}`, lat: -26 - (25 - index) / 100, lng: 28 }),
  );

  test('returns the nearest 20, nearest first', () => {
    const expectedNames = Array.from({ length: 20 }, (_, index) => `Station ${index + 1}`);
    expect(rankNames(farthestFirst, { position: ORIGIN })).toEqual(expectedNames);
  });

  test('returns every station when there is no position', () => {
    expect(rankNames(farthestFirst, {})).toHaveLength(25);
  });

  test('filters before it takes the nearest 20', () => {
    const stations = [
      ...farthestFirst,
      createStation({ name: 'Far', kind: 'satellite', lat: -33 }),
    ];
    expect(rankNames(stations, { position: ORIGIN, filter: 'satellite' })).toEqual(['Far']);
  });

  test('matches victim support by kind or by hasVictimSupport', () => {
    const stations = [
      createStation({ name: 'By kind', kind: 'victimSupport' }),
      createStation({ name: 'By flag', hasVictimSupport: true }),
      createStation({ name: 'Neither' }),
    ];
    expect(rankNames(stations, { filter: 'victimSupport' })).toEqual(['By kind', 'By flag']);
  });

  test('puts a match by name before a nearer match by address', () => {
    const stations = [
      createStation({ name: 'Central', address: 'Jeppe Street', ...ORIGIN }),
      createStation({ name: 'Jeppe', lat: -27 }),
    ];
    const names = rankNames(stations, { position: ORIGIN, searchText: 'jeppe' });
    expect(names).toEqual(['Jeppe', 'Central']);
  });
});

describe('searchStations', () => {
  const stations = [
    createStation({ name: 'Môreglans', address: '27 Main Road, Upington' }),
    createStation({ name: "Simon's Town" }),
    createStation({ name: 'Kwa-Thema' }),
  ];

  test.each([
    ['MOREGLANS', ['Môreglans']],
    ['upington môre', ['Môreglans']],
    ['simon’s town', ["Simon's Town"]],
    ['kwathema', ['Kwa-Thema']],
    ['%', []],
  ])('finds %j', (searchText, expectedNames) => {
    expect(searchStations(stations, searchText).map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('createStationVCard', () => {
  test('escapes text that would start a property or a component', () => {
    const station = createStation({ address: '1 Main; Road, A\\B\r\nTEL:123' });
    expect(createStationVCard(station, 'Name').split('\r\n')).toContain(
      String.raw`ADR;TYPE=WORK:;;1 Main\; Road\, A\\B\nTEL:123;;;;`,
    );
  });

  test('omits the fields that staff did not supply', () => {
    expect(createStationVCard(createStation({ phones: [] }), 'Name')).not.toMatch(/ADR|TEL|NOTE/);
  });
});

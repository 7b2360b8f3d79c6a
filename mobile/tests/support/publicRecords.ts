import { randomUUID } from 'node:crypto';

export function createStation(overrides) {
  return {
    id: randomUUID(),
    name: 'Sample Station',
    kind: 'station',
    province: 'GP',
    lat: -26.2,
    lng: 28.04,
    phones: ['+27115550101'],
    services: [],
    hasVictimSupport: false,
    updatedAt: '2026-03-02T10:00:00Z',
    ...overrides,
  };
}

/** One financial year per count, from `firstYear`. An `undefined` count leaves a gap. */
export function createSeries(counts, { firstYear = 2020, ...overrides } = {}) {
  return counts
    .map((count, index) => ({
      id: randomUUID(),
      region: 'South Africa',
      regionLevel: 'national',
      category: 'Murder',
      period: `${firstYear + index}/${String(firstYear + index + 1).slice(2)}`,
      periodGroup: 'financialYear',
      count,
      isSum: false,
      source: 'Sample records',
      publishedAt: '2026-05-22',
      ...overrides,
    }))
    .filter(({ count }) => count !== undefined);
}

export function createPerson(overrides) {
  const id = randomUUID();
  return {
    id,
    kind: 'missing',
    name: 'Sample Person',
    ageOrDescription: '16, blue school blazer',
    photoUrl: `/images/${id}`,
    thumbnailUrl: `/images/${id}/thumbnail`,
    dateReported: '2020-01-05',
    stationId: randomUUID(),
    stationName: 'Hillbrow',
    stationPhones: ['+27115550101'],
    caseNumber: 'CAS 41/01/2020',
    province: 'GP',
    active: true,
    ...overrides,
  };
}

export function createAlert(overrides) {
  return {
    id: randomUUID(),
    module: 'alert',
    type: 'protest',
    title: 'Road closed',
    body: 'Use another route.',
    publishedAt: new Date().toISOString(),
    hasTipOffForm: false,
    ...overrides,
  };
}

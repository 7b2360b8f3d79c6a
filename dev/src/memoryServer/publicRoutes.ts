import type { ComplaintStation, StatCategory, StatRegion } from '@qapha/api-types';
import { Router } from 'express';

import { requireFound } from './problems';
import type { MemoryState } from './state';

const PAGE_SIZE = 20;

type Query = Record<string, string | undefined>;

function foldText(text = ''): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

function matchesFilter(value: string | undefined, filter: string | undefined): boolean {
  return filter === undefined || foldText(value) === foldText(filter);
}

function listUniqueNames(names: string[]): { name: string }[] {
  return [...new Set(names)].sort().map((name) => ({ name }));
}

export function createPublicRoutes(state: MemoryState): Router {
  const router = Router();

  function addList<Item>(path: string, listItems: (query: Query) => Item[], pageSize = Infinity) {
    router.get(path, (request, response) => {
      const items = listItems(request.query as Query);
      const startIndex = Number(request.query.cursor ?? 0);
      const endIndex = startIndex + pageSize;
      const nextCursor = endIndex < items.length ? String(endIndex) : undefined;
      response.json({ items: items.slice(startIndex, endIndex), nextCursor });
    });
  }

  const listStations = ({ q, kind }: Query) =>
    state.stations
      .filter(({ name, address }) =>
        [name, address].some((text) => foldText(text).includes(foldText(q))),
      )
      .filter(
        (station) =>
          matchesFilter(station.kind, kind) ||
          (kind === 'victimSupport' && station.hasVictimSupport),
      )
      .sort((first, second) => first.name.localeCompare(second.name));

  const listStats = ({ regionLevel, region, category }: Query) =>
    state.stats
      .filter((stat) => stat.regionLevel === regionLevel && matchesFilter(stat.region, region))
      .filter((stat) => matchesFilter(stat.category, category));

  const listPeople = ({ q, kind, province }: Query) =>
    state.people
      .filter((person) => person.active && foldText(person.name).includes(foldText(q)))
      .filter((person) => matchesFilter(person.kind, kind))
      .filter((person) => matchesFilter(person.province, province));

  const listAlerts = (query: Query) =>
    state.alerts
      .filter((alert) => matchesFilter(alert.module, query.module))
      .filter(({ expiresAt }) => !expiresAt || Date.parse(expiresAt) > Date.now())
      .sort((first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt));

  addList('/stations', listStations);
  addList<ComplaintStation>('/complaint-stations', () =>
    listStations({}).map(({ id, name, province }) => ({ id, name, province })),
  );
  addList('/stats', listStats);
  addList<StatRegion>('/stats/regions', (query) =>
    listUniqueNames(listStats(query).map(({ region }) => region)),
  );
  addList<StatCategory>('/stats/categories', (query) =>
    listUniqueNames(listStats(query).map(({ category }) => category)),
  );
  addList('/people', listPeople, PAGE_SIZE);
  addList('/people/active-ids', () => listPeople({}).map(({ id }) => id));
  addList('/alerts', listAlerts, PAGE_SIZE);
  addList('/social', () => state.socialChannels);

  router.get('/people/:id', (request, response) => {
    response.json(requireFound(listPeople({}).find(({ id }) => id === request.params.id)));
  });

  router.get('/alerts/:id', (request, response) => {
    response.json(requireFound(listAlerts({}).find(({ id }) => id === request.params.id)));
  });

  return router;
}

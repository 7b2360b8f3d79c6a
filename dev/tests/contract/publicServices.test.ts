import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { describeContract } from './support';

describeContract(({ connectClient, connectCitizen }) => {
  async function fetchColumn(path, field) {
    const { body } = await connectClient()('GET', path);
    return body.items.map((item) => item[field]);
  }

  describe('stations', () => {
    it('searches names without regard to case and accents', async () => {
      expect(await fetchColumn('/stations?q=MOREGLANS', 'name')).toEqual(['Môreglans']);
    });

    it('searches by town', async () => {
      expect(await fetchColumn('/stations?q=cape town', 'name')).toEqual([
        'Gardens',
        'Observatory',
      ]);
    });

    it('matches victim support by kind or by hasVictimSupport', async () => {
      const names = await fetchColumn('/stations?kind=victimSupport&q=Johannesburg', 'name');
      expect(names).toEqual(['Berea Support Room', 'Marshalltown']);
    });

    it('answers a repeat fetch with 304', async () => {
      const { headers } = await connectClient()('GET', '/stations');
      // Without a Cache-Control of its own, fetch adds "no-cache" to a conditional request.
      const conditionalHeaders = {
        'if-none-match': headers.get('etag'),
        'cache-control': 'max-age=0',
      };
      expect((await connectClient(conditionalHeaders)('GET', '/stations')).status).toBe(304);
    });
  });

  describe('statistics', () => {
    it('returns a series in chronological order, for names in any case', async () => {
      const path = '/stats?regionLevel=station&region=BRAAMFONTEIN&category=burglary';
      expect((await fetchColumn(path, 'count')).slice(-2)).toEqual([200, 150]);
    });

    it('lists the regions that have data', async () => {
      expect(await fetchColumn('/stats/regions?regionLevel=station', 'name')).toContain(
        'Braamfontein',
      );
    });

    it('lists only the categories that the region has', async () => {
      const names = await fetchColumn(
        '/stats/categories?regionLevel=station&region=Braamfontein',
        'name',
      );
      expect(names).toContain('Burglary');
      expect(names).not.toContain('Murder');
    });
  });

  describe('published content', () => {
    it('filters people by kind and province', async () => {
      expect(await fetchColumn('/people?kind=missing&province=GP', 'name')).toEqual([
        'Lerato Sample',
      ]);
    });

    it('searches people by name', async () => {
      expect(await fetchColumn('/people?q=voorb', 'name')).toEqual(['Pieter Voorbeeld']);
    });

    it('lists the ids of all active people', async () => {
      const { body } = await connectClient()('GET', '/people/active-ids');
      expect(body.items.sort()).toEqual((await fetchColumn('/people', 'id')).sort());
    });

    it.each(['people', 'alerts'])('answers 404 for an unknown id under /%s', async (resource) => {
      expect((await connectClient()('GET', `/${resource}/${randomUUID()}`)).status).toBe(404);
    });

    it('filters alerts by module', async () => {
      expect(await fetchColumn('/alerts?module=ehw', 'module')).toEqual(['ehw']);
    });

    it('lists social channels in their order', async () => {
      expect(await fetchColumn('/social', 'platform')).toEqual([
        'Facebook',
        'X',
        'Instagram',
        'YouTube',
      ]);
    });
  });

  describe('profile', () => {
    const profile = { notificationsOn: true, topics: ['protest'], province: 'GP' };

    it('does not exist until it is saved', async () => {
      const sendRequest = await connectCitizen();
      expect((await sendRequest('GET', '/profile')).status).toBe(404);
    });

    it('returns what was saved', async () => {
      const sendRequest = await connectCitizen();
      await sendRequest('PUT', '/profile', profile);
      expect((await sendRequest('GET', '/profile')).body).toMatchObject(profile);
    });

    it('is gone after DELETE', async () => {
      const sendRequest = await connectCitizen();
      await sendRequest('PUT', '/profile', profile);
      expect((await sendRequest('DELETE', '/profile')).status).toBe(204);
      expect((await sendRequest('GET', '/profile')).status).toBe(404);
    });
  });
});

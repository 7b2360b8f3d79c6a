import type { AnonymousSession } from '@qapha/api-types';
import { Router } from 'express';
import { randomUUID } from 'node:crypto';

import { requireFound, requireToken } from './problems';
import type { MemoryState } from './state';

export function createDeviceRoutes(state: MemoryState): Router {
  const router = Router();

  router.post('/auth/anonymous', (_request, response) => {
    const session: AnonymousSession = { uid: randomUUID(), token: randomUUID() };
    state.tokens.add(session.token);
    response.status(201).json(session);
  });

  router.get('/profile', (request, response) => {
    response.json(requireFound(state.profilesByToken.get(requireToken(state, request))));
  });

  router.put('/profile', (request, response) => {
    const profile = { ...request.body, createdAt: new Date().toISOString().slice(0, 10) };
    state.profilesByToken.set(requireToken(state, request), profile);
    response.json(profile);
  });

  router.delete('/profile', (request, response) => {
    state.profilesByToken.delete(requireToken(state, request));
    response.sendStatus(204);
  });

  return router;
}

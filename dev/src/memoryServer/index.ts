import express from 'express';

import { startHttpService } from '../httpService';
import { createDeviceRoutes } from './deviceRoutes';
import { createFaults } from './faults';
import { createMediaRoutes } from './mediaRoutes';
import { sendProblem } from './problems';
import { createPublicRoutes } from './publicRoutes';
import { createState } from './state';
import { createSubmissionRoutes } from './submissionRoutes';

export { addStaffReply, setStatus } from './state';

export type MemoryServer = Awaited<ReturnType<typeof startMemoryServer>>;

/** Serves the citizen routes from memory. The contract tests hold it to the real server. */
export async function startMemoryServer() {
  const state = createState();
  const requests: express.Request[] = [];
  const { applyFault, controls } = createFaults();
  const app = express();

  app.use(express.json(), (request, _response, next) => {
    requests.push(request);
    next();
  });
  app.use(
    applyFault,
    createDeviceRoutes(state),
    createSubmissionRoutes(state),
    createMediaRoutes(state),
    createPublicRoutes(state),
    sendProblem,
  );

  return { ...(await startHttpService(app)), ...controls, state, requests };
}

import type { ErrorCode, Problem } from '@qapha/api-types';
import type { RequestHandler, Response } from 'express';

import { ProblemError } from './problems';

/** Calls `intercept` in place of sending the response, after the route has done its work. */
function interceptResponse(response: Response, intercept: (sendResponse: () => void) => void) {
  const end = response.end.bind(response);
  response.end = (body?: unknown) => {
    intercept(() => end(body));
    return response;
  };
}

/**
 * Each fault applies once, to the next request whose "METHOD /path" contains `route`:
 * for example `POST /tipoffs` or `/messages`.
 */
export function createFaults() {
  const pendingFaults: { route: string; handler: RequestHandler }[] = [];

  function addFault(route: string, handler: RequestHandler) {
    pendingFaults.push({ route, handler });
  }

  const applyFault: RequestHandler = (request, response, next) => {
    const requestLine = `${request.method} ${request.path}`;
    const fault = pendingFaults.find(({ route }) => requestLine.includes(route));
    if (!fault) return next();
    pendingFaults.splice(pendingFaults.indexOf(fault), 1);
    fault.handler(request, response, next);
  };

  const controls = {
    /** Closes the connection before the request is handled. */
    dropNextRequest(route: string) {
      addFault(route, (request) => request.socket.destroy());
    },

    /** Handles the request, then closes the connection without an answer. */
    dropNextResponse(route: string) {
      addFault(route, (request, response, next) => {
        interceptResponse(response, () => request.socket.destroy());
        next();
      });
    },

    /** Handles the request, and answers once the returned function is called. */
    delayNextResponse(route: string): () => void {
      let releaseResponse = () => {};
      const release = new Promise<void>((resolve) => (releaseResponse = resolve));
      addFault(route, (_request, response, next) => {
        interceptResponse(response, (sendResponse) => release.then(sendResponse));
        next();
      });
      return releaseResponse;
    },

    refuseNextRequest(
      route: string,
      status: number,
      code: ErrorCode,
      fieldErrors?: Problem['fieldErrors'],
    ) {
      addFault(route, (_request, _response, next) =>
        next(new ProblemError(status, code, fieldErrors)),
      );
    },
  };

  return { applyFault, controls };
}

import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { type HttpService, startHttpService } from './httpService';
import { PREVIEW_BUILD_DIRECTORY } from './paths';

interface PreviewGatewayOptions {
  apiUrl: string;
  relayUrl: string;
  /** Metro's address. Without it, the exported preview is served. */
  bundlerUrl?: string;
  port?: number;
}

/** Puts the preview, the API and the relay on one origin, so that the server needs no CORS. */
export function startPreviewGateway(options: PreviewGatewayOptions): Promise<HttpService> {
  const app = express();
  app.use('/api', createProxyMiddleware({ target: options.apiUrl }));
  app.use('/relay', createProxyMiddleware({ target: options.relayUrl }));
  app.use(
    options.bundlerUrl
      ? createProxyMiddleware({ target: options.bundlerUrl, ws: true })
      : express.static(PREVIEW_BUILD_DIRECTORY),
  );
  return startHttpService(app, options.port);
}

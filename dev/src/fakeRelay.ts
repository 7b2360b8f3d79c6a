import express from 'express';
import { EventEmitter } from 'node:events';

import { type HttpService, startHttpService } from './httpService';

export interface RelayNotification {
  platform: number;
  tokens: string[];
  title?: string;
  message?: string;
  data: Record<string, unknown>;
}

export interface FakeRelay extends HttpService {
  /** Every notification that the server has posted, oldest first. */
  notifications: RelayNotification[];
}

/** Accepts gorush's `POST /api/push` and forwards each notification as a server-sent event. */
export async function startFakeRelay(): Promise<FakeRelay> {
  const notifications: RelayNotification[] = [];
  const deliveries = new EventEmitter<{ notification: [RelayNotification] }>();
  const app = express();

  app.post('/api/push', express.json({ limit: '20mb' }), (request, response) => {
    const batch: RelayNotification[] = request.body.notifications;
    for (const notification of batch) {
      notifications.push(notification);
      deliveries.emit('notification', notification);
    }
    const tokenCount = batch.reduce((sum, { tokens }) => sum + tokens.length, 0);
    response.json({ success: 'ok', counts: tokenCount, logs: [] });
  });

  app.get('/events', (request, response) => {
    const sendEvent = ({ tokens, title, message, data }: RelayNotification) => {
      if (tokens.includes(String(request.query.token))) {
        response.write(`data: ${JSON.stringify({ title, message, data })}\n\n`);
      }
    };
    deliveries.on('notification', sendEvent);
    response.on('close', () => deliveries.off('notification', sendEvent));
    response.type('text/event-stream').write(': connected\n\n');
  });

  return { ...(await startHttpService(app)), notifications };
}

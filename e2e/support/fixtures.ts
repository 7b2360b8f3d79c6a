import { type BrowserContext, expect, type Page, test as base } from '@playwright/test';
import {
  type Backend,
  startPreviewGateway,
  startTemporaryBackend,
  TEST_LOGINS,
  type TestRole,
} from '@qapha/dev';
import path from 'node:path';

import { loadTranslations, type Translate } from './translations';

export { expect };

export interface AppOptions {
  phoneWidth: number;
  language: string;
}

interface TestFixtures extends AppOptions {
  /** A fresh install of the app, open on Home. */
  app: Page;
  /** Opens one more fresh install: another phone, or the same phone after a reinstall. */
  openApp(): Promise<Page>;
  /** Opens the console in a browser of its own, signed in if `role` is given. */
  openConsole(role?: TestRole): Promise<Page>;
  t: Translate;
  /** Saves a screenshot of `page`, by default the page that was opened last. */
  capture(name: string, page?: Page): Promise<void>;
  contexts: BrowserContext[];
}

interface WorkerFixtures {
  /** Overrides of the server's settings. A file that sets it gets a server of its own. */
  serverEnvironment: Record<string, string>;
  /** Shared by the tests of one worker, so a test creates the records that it changes. */
  backend: Backend;
  previewUrl: string;
}

const CONSOLE_VIEWPORT = { width: 1440, height: 900 };

export const test = base.extend<TestFixtures, WorkerFixtures>({
  phoneWidth: [390, { option: true }],
  language: ['en', { option: true }],
  serverEnvironment: [{}, { option: true, scope: 'worker' }],

  backend: [
    async ({ serverEnvironment }, provide) => {
      const backend = await startTemporaryBackend(serverEnvironment);
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  previewUrl: [
    async ({ backend }, provide) => {
      const gateway = await startPreviewGateway({
        apiUrl: backend.url,
        relayUrl: backend.relay.url,
        bundlerUrl: process.env.PREVIEW_BUNDLER_URL,
      });
      await provide(gateway.url);
      await gateway.stop();
    },
    { scope: 'worker' },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  contexts: async ({}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(contexts);
    await Promise.all(contexts.map((context) => context.close()));
  },

  openApp: async ({ browser, contexts, previewUrl, phoneWidth }, provide) => {
    await provide(async () => {
      const context = await browser.newContext({
        viewport: { width: phoneWidth, height: phoneWidth < 360 ? 640 : 844 },
        hasTouch: true,
        reducedMotion: 'reduce',
      });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto(previewUrl);
      return page;
    });
  },

  app: async ({ openApp }, provide) => provide(await openApp()),

  openConsole: async ({ browser, contexts, backend }, provide) => {
    await provide(async (role) => {
      const context = await browser.newContext({
        viewport: CONSOLE_VIEWPORT,
        baseURL: backend.url,
        reducedMotion: 'reduce',
      });
      contexts.push(context);
      if (role) {
        const response = await context.request.post('/staff/sessions', { data: TEST_LOGINS[role] });
        await expect(response).toBeOK();
      }
      const page = await context.newPage();
      await page.goto('/console/');
      return page;
    });
  },

  t: async ({ language }, provide) => provide(await loadTranslations(language)),

  capture: async ({ contexts }, provide, testInfo) => {
    const outputDirectory = path.resolve(__dirname, '../screenshots-output', testInfo.project.name);
    await provide(async (name, page = contexts.at(-1)!.pages()[0]!) => {
      await page.screenshot({
        path: path.join(outputDirectory, `${name}.png`),
        animations: 'disabled',
      });
    });
  },
});

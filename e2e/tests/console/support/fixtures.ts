import type { Page } from '@playwright/test';

import { expect, test as base } from '../../../support/fixtures';

export { expect };

export async function listPolicyViolations(page: Page): Promise<string[]> {
  const messages = await page.consoleMessages({ filter: 'all' });
  return messages
    .map((message) => message.text())
    .filter((text) => text.includes('Content Security Policy'));
}

/** Fails any test whose pages violate the content security policy or throw an uncaught error. */
export const test = base.extend<{ browserErrorCheck: void }>({
  browserErrorCheck: [
    async ({ contexts }, provide) => {
      await provide();
      for (const page of contexts.flatMap((context) => context.pages())) {
        expect(await listPolicyViolations(page)).toEqual([]);
        expect(await page.pageErrors({ filter: 'all' })).toEqual([]);
      }
    },
    { auto: true },
  ],
});

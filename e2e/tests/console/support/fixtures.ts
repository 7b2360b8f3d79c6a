import { expect, test as base } from '../../../support/fixtures';

export { expect };

/** Fails any test whose pages violate the content security policy or throw an uncaught error. */
export const test = base.extend<{ browserErrorCheck: void }>({
  browserErrorCheck: [
    async ({ contexts }, provide) => {
      await provide();
      for (const page of contexts.flatMap((context) => context.pages())) {
        const messages = (await page.consoleMessages({ filter: 'all' })).map((message) =>
          message.text(),
        );
        expect(messages.filter((text) => text.includes('Content Security Policy'))).toEqual([]);
        expect(await page.pageErrors({ filter: 'all' })).toEqual([]);
      }
    },
    { auto: true },
  ],
});

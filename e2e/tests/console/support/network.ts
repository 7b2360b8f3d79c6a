import type { Page, Route } from '@playwright/test';

/** Suspends the requests to `urlPattern`. The returned function passes them to `handleRoute`. */
export async function suspendRequests(
  page: Page,
  urlPattern: string,
  handleRoute = (route: Route) => route.continue(),
): Promise<() => void> {
  let resumeRequests = () => {};
  const resumed = new Promise<void>((resolve) => (resumeRequests = resolve));
  await page.route(urlPattern, (route) => resumed.then(() => handleRoute(route)));
  return resumeRequests;
}

/** Replaces `fields` in the responses to `urlPattern`, for a state that a fresh server lacks. */
export async function overrideResponseFields(
  page: Page,
  urlPattern: string,
  fields: object,
): Promise<void> {
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), ...fields } });
  });
}

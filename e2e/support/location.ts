import type { Page } from '@playwright/test';

/** Puts the phone in central Johannesburg, with permission granted. */
export async function grantLocation(app: Page): Promise<void> {
  await app.context().grantPermissions(['geolocation']);
  await app.context().setGeolocation({ latitude: -26.2041, longitude: 28.0473 });
}

/** Chromium denies every permission that is missing from an explicit grant. */
export function denyLocation(app: Page): Promise<void> {
  return app.context().grantPermissions([]);
}

import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';
import type { AppOptions } from './support/fixtures';

const appProjects = [320, 390].flatMap((phoneWidth) =>
  (['light', 'dark'] as const).flatMap((colorScheme) =>
    ['en', 'zu'].map((language) => ({
      name: `${phoneWidth}-${colorScheme}-${language}`,
      testIgnore: 'console*.capture.ts',
      use: { phoneWidth, colorScheme, language, locale: `${language}-ZA` },
    })),
  ),
);

export default defineConfig<AppOptions>({
  ...testConfig,
  testDir: 'screenshots',
  testMatch: '*.capture.ts',
  projects: [...appProjects, { name: 'console', testMatch: 'console*.capture.ts' }],
});

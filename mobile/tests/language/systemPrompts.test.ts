import { i18n } from '@/i18n';
import { LANGUAGES } from '@/i18n/languages';

import config from '../../app.config';

test('the native projects declare every language of the app', () => {
  expect(config.plugins).toContainEqual(['expo-localization', { supportedLocales: LANGUAGES }]);
});

describe.each(LANGUAGES)('the iOS permission prompts in %s', (language) => {
  const prompts = i18n.getResource(language, 'common', 'systemPrompts');

  test('are in the Expo configuration', () => {
    expect(config.locales[language]).toEqual({ ios: prompts });
  });

  test('contain no quote or backslash, which Expo writes to InfoPlist.strings unescaped', () => {
    expect(Object.values(prompts).join()).not.toMatch(/["\\]/);
  });
});

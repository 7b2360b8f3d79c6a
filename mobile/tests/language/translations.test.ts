import { readdirSync } from 'node:fs';
import path from 'node:path';

import { i18n } from '@/i18n';
import { LANGUAGES } from '@/i18n/languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenEntries(value, keyPath) {
  if (typeof value === 'string') return [[keyPath.join('.'), value]];
  return Object.entries(value).flatMap(([key, child]) => flattenEntries(child, [...keyPath, key]));
}

/** Maps `namespace.path.to.key` to its text. Array items have their index as the key. */
function getMessages(language) {
  return Object.fromEntries(flattenEntries(i18n.getDataByLanguage(language), []));
}

function listBaseKeys(messages) {
  return [...new Set(Object.keys(messages).map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

function listPlaceholders(messages) {
  return Object.entries(messages)
    .flatMap(([key, text]) => (text.match(/{+[^{}]*}+/g) ?? []).map((name) => `${key} ${name}`))
    .sort();
}

const englishMessages = getMessages('en');

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const messages = getMessages(language);

  test('has the same keys as English', () => {
    expect(listBaseKeys(messages)).toEqual(listBaseKeys(englishMessages));
  });

  test('has the same placeholders as English', () => {
    expect(listPlaceholders(messages)).toEqual(listPlaceholders(englishMessages));
  });

  test('leaves no English sentence untranslated', () => {
    const untranslatedKeys = Object.keys(messages).filter(
      (key) => /\w[.?]$/.test(messages[key]) && messages[key] === englishMessages[key],
    );

    expect(untranslatedKeys).toEqual([]);
  });
});

describe.each(LANGUAGES)('%s', (language) => {
  const messages = getMessages(language);

  test('registers every JSON file as a namespace', () => {
    const fileNames = readdirSync(path.resolve(__dirname, '../../src/i18n', language));
    const namespaces = Object.keys(i18n.getDataByLanguage(language));

    expect(namespaces.map((namespace) => `${namespace}.json`).sort()).toEqual(
      fileNames.filter((fileName) => fileName.endsWith('.json')).sort(),
    );
  });

  test('has no empty text', () => {
    expect(Object.keys(messages).filter((key) => messages[key] === '')).toEqual([]);
  });

  test('has each plural form that the language distinguishes', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishMessages)
      .filter((key) => PLURAL_SUFFIX.test(key) || englishMessages[key].includes('{{count}}'))
      .map((key) => key.replace(PLURAL_SUFFIX, ''))
      .flatMap((baseKey) => pluralCategories.map((category) => `${baseKey}_${category}`));

    expect(expectedKeys.filter((key) => !(key in messages))).toEqual([]);
  });

  test('contains no digit, so phone numbers and time limits are always interpolated', () => {
    expect(Object.values(messages).filter((text) => /\d/.test(text))).toEqual([]);
  });

  test.each([
    ['support.help.phoneSafety.steps.0', 'common.actions.quickExit'],
    ['support.help.phoneSafety.steps.2', 'submissions.receipt.keep'],
    ['privacy.facts.tipOffs.text', 'tipOff.anonymous.title'],
    ['profile.tokenUnavailable.message', 'home.tiles.Alerts'],
  ])('%s quotes the label %s exactly', (textKey, labelKey) => {
    expect(messages[textKey]).toContain(messages[labelKey]);
  });
});

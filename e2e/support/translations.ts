import { createInstance } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export type Translate = (key: string, values?: Record<string, unknown>) => string;

/** Loads the app's own text. Keys have the form `namespace:path.to.key`. */
export async function loadTranslations(language: string): Promise<Translate> {
  const directory = path.resolve(__dirname, '../../mobile/src/i18n', language);
  const namespaces = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]);
  return createInstance().init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    defaultNS: 'common',
    interpolation: { escapeValue: false },
  });
}

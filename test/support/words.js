import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import { inProject } from '../../dev/stack/paths.js';
import { createFormat } from '../../src/i18n/format.js';

/** The app's translator for a language: `words('ar')('signIn.send')`. An unknown key throws. */
export function words(language = 'en') {
  const folder = inProject('src/i18n', language);
  const subjects = readdirSync(folder)
    .filter((file) => file.endsWith('.json'))
    .map((file) => [
      path.basename(file, '.json'),
      JSON.parse(readFileSync(path.join(folder, file))),
    ]);

  const { number } = createFormat(language);
  const format = (value) => (typeof value === 'number' ? number(value) : value);
  const i18n = createInstance().use({ type: 'formatter', init() {}, format });
  i18n.init({
    lng: language,
    resources: { [language]: { translation: Object.fromEntries(subjects) } },
    interpolation: { escapeValue: false, alwaysFormat: true },
    parseMissingKeyHandler(key) {
      throw new Error(`No "${key}" in ${folder}`);
    },
  });
  return i18n.t;
}

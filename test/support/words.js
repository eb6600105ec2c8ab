import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { inProject } from '../../dev/stack/paths.js';
import { createWords } from '../../src/i18n/createWords.js';

/** The app's translator for a language: `words('ar')('signIn.send')`. An unknown key throws. */
export function words(language = 'en') {
  const folder = inProject('src/i18n', language);
  const subjects = readdirSync(folder)
    .filter((file) => file.endsWith('.json'))
    .map((file) => [
      path.basename(file, '.json'),
      JSON.parse(readFileSync(path.join(folder, file))),
    ]);

  const parseMissingKeyHandler = (key) => {
    throw new Error(`No "${key}" in ${folder}`);
  };
  return createWords(language, Object.fromEntries(subjects), { parseMissingKeyHandler }).t;
}

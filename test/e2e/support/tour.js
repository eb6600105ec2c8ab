import { LANGUAGES } from '../../../src/i18n/languages.js';
import { test } from './fixtures.js';

/** A walk through some screens, once in each language, that calls `inspect` on every one. */
export function tour(subject, walk) {
  for (const language of Object.keys(LANGUAGES)) {
    test(`tour: ${subject} in ${language}`, ({ openPhone }) => {
      test.slow();
      return walk({ openPhone, language });
    });
  }
}

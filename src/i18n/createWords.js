// Hermes has no Intl.PluralRules, and without it i18next picks wrong Arabic plurals.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { createFormat } from './format.js';
import { LANGUAGES } from './languages.js';

/** All that a screen needs to speak one language. Numbers given to `t` are grouped in thousands. */
export function createWords(language, translation, options) {
  const format = createFormat(language);
  const i18n = createInstance();
  i18n.use({
    type: 'formatter',
    init() {},
    format: (value) => (typeof value === 'number' ? format.number(value) : value),
  });
  i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false, alwaysFormat: true },
    initAsync: false,
    ...options,
  });

  const plainTexts = {};
  const t = (key, values) => (values ? i18n.t(key, values) : (plainTexts[key] ??= i18n.t(key)));
  const { direction } = LANGUAGES[language];
  return {
    t,
    /** The message for a Refusal, a schema's `{ code, ...details }`, or any other error. */
    explain: (problem) =>
      t([`problems.${problem.code}`, 'problems.unexpected'], { ...problem, ...problem.details }),
    format,
    language,
    direction,
    isRtl: direction === 'rtl',
  };
}

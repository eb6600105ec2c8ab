import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { ENTITIES } from '../../domain/records/entities.js';
import { LANGUAGES } from '../../src/i18n/languages.js';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function filesIn(folder, ending) {
  const names = readdirSync(folder, { recursive: true });
  const ours = names.filter((name) => ending.test(name) && !/node_modules|dist/.test(name));
  return ours.map((name) => ({ name, text: readFileSync(path.join(folder, name), 'utf8') }));
}

const flatten = (key, value) =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, inner]) => flatten(`${key}.${name}`, inner));

function textsOf(language) {
  const files = filesIn(`src/i18n/${language}`, /\.json$/);
  return new Map(
    files.flatMap(({ name, text }) => flatten(path.parse(name).name, JSON.parse(text))),
  );
}

const english = textsOf('en');

// A plural form may spell its count out: "two palms" is one word in Arabic.
const placeholdersOf = (text) => new Set(text.match(/{{(?!count}})\w+}}/g));

for (const language of Object.keys(LANGUAGES)) {
  const texts = textsOf(language);

  test(`${language} has every text, in each of its plural forms`, () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const expected = [...english.keys()].flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    assert.deepEqual(new Set(texts.keys()), new Set(expected));
  });

  test(`${language} loads every file of texts`, () => {
    const index = readFileSync(`src/i18n/${language}/index.js`, 'utf8');
    for (const { name } of filesIn(`src/i18n/${language}`, /\.json$/))
      assert.ok(index.includes(`./${name}`), name);
  });

  test(`${language} keeps the placeholders, and is written in its own script`, () => {
    for (const [key, text] of texts) {
      const original = english.get(key.replace(PLURAL, '_other'));
      assert.deepEqual(placeholdersOf(text), placeholdersOf(original), key);
      const hasWords = /[a-z]{2}/i.test(original.replace(/{{\w+}}/g, ''));
      if (hasWords) assert.match(text, language === 'en' ? /[a-z]/i : /\p{Script=Arabic}/u, key);
    }
  });
}

test('every text and refusal that the code names exists', () => {
  const code = ['src', 'domain', 'functions'].flatMap((folder) => filesIn(folder, /\.jsx?$/));
  const named = (pattern) =>
    code.flatMap(({ text }) => [...text.matchAll(pattern)].map((match) => match[1]));
  const keys = [...english.keys()].map((key) => key.replace(PLURAL, ''));

  const isText = (name) => keys.some((key) => key === name || key.startsWith(`${name}.`));
  const isProblem = (name) => keys.some((key) => key.endsWith(`problems.${name}`));
  assert.deepEqual(
    named(/\bt\('([\w.]+)'/g).filter((name) => !isText(name)),
    [],
  );
  assert.deepEqual(
    named(/new Refusal\('(\w+)'/g).filter((name) => !isProblem(name)),
    [],
  );
});

test('the sync sheet has a name for every kind of change', () => {
  const keys = Object.entries(ENTITIES).flatMap(([entity, { operations }]) =>
    Object.keys(operations).map((op) => `sync.changes.${entity}.${op}`),
  );
  assert.deepEqual(
    keys.filter((key) => !english.has(key)),
    [],
  );
});

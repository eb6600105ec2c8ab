import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { before, test } from 'node:test';
import { execa } from 'execa';
import { inProject } from '../../dev/stack/paths.js';
import { isTooling } from './bundles.js';

const read = (...file) => readFileSync(inProject(...file), 'utf8');
const { predeploy } = JSON.parse(read('firebase.json')).functions;
const { main, dependencies } = JSON.parse(read('functions/package.json'));

before(() => execa(predeploy, { shell: true, cwd: inProject() }));

test('the functions bundle holds the domain, and no dev, test or bench file', () => {
  const { sources } = JSON.parse(read('functions', `${main}.map`));
  assert.ok(sources.includes('../../domain/address.js'));
  assert.deepEqual(sources.filter(isTooling), []);
});

test('the bundle imports exactly the packages that a deploy installs', () => {
  const imported = [...read('functions', main).matchAll(/^import .*"([\w.:-]+)[^"]*";$/gm)]
    .map(([, name]) => name)
    .filter((name) => !isBuiltin(name));
  assert.deepEqual(new Set(imported), new Set(Object.keys(dependencies)));
});

test('the bundle loads, and each secret goes only to the functions that use it', async () => {
  const callables = await import(inProject('functions', main));
  const holdersOf = (secret) =>
    Object.keys(callables).filter((name) =>
      JSON.stringify(callables[name].__endpoint).includes(secret),
    );

  assert.deepEqual(holdersOf('SMTP_PASSWORD'), [
    'inviteMember',
    'requestSignInCode',
    'warnOfExpiringDocuments',
  ]);
  assert.deepEqual(holdersOf('MODEL_API_KEY'), ['askAssistant', 'diagnosePalm', 'identifyDate']);
});

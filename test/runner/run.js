// Usage: node test/runner/run.js <suite>[,<suite>…] [files and options for the suite's runner]
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { launch, runCommand } from '../../dev/stack/command.js';
import { inProject } from '../../dev/stack/paths.js';
import { openTestStack } from './testStack.js';

const testFilesIn = (folders) =>
  readdirSync(inProject('test'), { recursive: true })
    .filter((file) => file.endsWith('.test.js') && folders.includes(file.split(path.sep)[0]))
    .map((file) => path.join('test', file));

function nodeTest(folders, args) {
  const options = args.filter((arg) => arg.startsWith('-'));
  const named = args.filter((arg) => !arg.startsWith('-'));
  const files = named.length > 0 ? named : testFilesIn(folders);
  return launch('node', ['--test', '--test-reporter=spec', ...options, ...files]);
}

const SUITES = {
  unit: { run: (args) => nodeTest(['unit'], args) },
  native: { run: (args) => launch('jest', args) },
  server: {
    emulators: true,
    // One file at a time, since they share a database.
    run: (args) => nodeTest(['rules', 'functions', 'sync'], ['--test-concurrency=1', ...args]),
  },
  screenshots: {
    emulators: true,
    app: true,
    run: (args) =>
      launch('playwright', ['test', '--grep', 'tour:', ...args], {
        env: { SCREENSHOTS: inProject('.data/screenshots') },
      }),
  },
  exports: { run: (args) => nodeTest(['exports'], args) },
  e2e: { emulators: true, app: true, run: (args) => launch('playwright', ['test', ...args]) },
};

await runCommand(async () => {
  const [names, ...args] = process.argv.slice(2);
  const suites = names.split(',').map((name) => SUITES[name]);
  if (suites.some((suite) => suite.emulators)) {
    await openTestStack({ app: suites.some((suite) => suite.app) });
  }
  for (const suite of suites) await suite.run(args);
});

import { mkdir } from 'node:fs/promises';
import { launch } from '../../dev/stack/command.js';
import { inProject } from '../../dev/stack/paths.js';

// Metro caches in the temporary folder, with settings already inlined. Tests get a cache of their
// own, so that they neither see a release's settings nor leave a release their empty ones.
const CACHE = inProject('node_modules/.cache/sinwan-exports');

/** Exports the Expo project at `root`, with no settings, whatever the developer has set. */
export async function exportApp(root, outputFolder, args) {
  await mkdir(CACHE, { recursive: true });
  const inherited = Object.entries(process.env).filter(
    ([name]) => !name.startsWith('EXPO_PUBLIC_'),
  );
  await launch('expo', ['export', '--output-dir', outputFolder, ...args], {
    cwd: root,
    stdout: 'pipe',
    stderr: 'pipe',
    extendEnv: false,
    env: { ...Object.fromEntries(inherited), EXPO_NO_DOTENV: '1', TMPDIR: CACHE },
  });
}

import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { DEMO_PROJECT, LOOPBACK } from './addresses.js';
import { CommandError, launch, onStop } from './command.js';
import { inProject, scratchFolder } from './paths.js';
import { requireFirebaseCli } from './prerequisites.js';

// Of all that the CLI prints: what the functions log above debug level, and errors in the rules.
const WORTH_SHOWING =
  /^> (?!.*"severity":"DEBUG")|firestore\.rules:\d+|Failed to (load|start|handle)/;

function emulatorConfig({ ports, host, folder }) {
  const served = (name) => ({ host, port: ports[name] });
  const internal = (name) => ({ host: LOOPBACK, port: ports[name] });
  return {
    firestore: { rules: inProject('firestore.rules') },
    functions: { source: path.relative(folder, inProject('dev/functions')) },
    emulators: {
      auth: served('auth'),
      firestore: { ...served('firestore'), websocketPort: ports.websocket },
      functions: served('functions'),
      hub: internal('hub'),
      eventarc: internal('eventarc'),
      tasks: internal('tasks'),
      logging: internal('logging'),
      ui: { enabled: false },
      // Lets rules tests keep their data in a project of their own.
      singleProjectMode: false,
    },
  };
}

async function prepareFolder({ ports, host }) {
  const folder = scratchFolder(ports.app);
  const writeJson = (file, value) => writeFile(path.join(folder, file), JSON.stringify(value));
  await mkdir(path.join(folder, 'configstore'), { recursive: true });
  onStop(() => rm(folder, { recursive: true, force: true }));
  await writeJson('firebase.json', emulatorConfig({ ports, host, folder }));
  // The CLI fetches a message of the day unless it believes that it just has.
  await writeJson('configstore/firebase-tools.json', { motd: { fetched: Date.now() } });
  return folder;
}

/**
 * Starts Auth, Firestore and Functions, and resolves once they are ready. With a `dataFolder`,
 * data is loaded from it and saved to it on stopping.
 */
export async function startEmulators({ ports, host = LOOPBACK, dataFolder }) {
  await requireFirebaseCli();
  const folder = await prepareFolder({ ports, host });
  const args = ['--only', 'auth,firestore,functions', '--project', DEMO_PROJECT.projectId];
  if (dataFolder) args.push('--import', dataFolder, '--export-on-exit');

  const cli = launch('firebase', ['emulators:start', ...args], {
    cwd: folder,
    // Out of Ctrl-C's reach: a second interrupt makes the CLI quit unsaved and leave Java running.
    detached: true,
    stdout: 'pipe',
    stderr: 'pipe',
    all: true,
    env: {
      SINWAN_STACK: String(ports.app),
      TMPDIR: folder,
      XDG_CONFIG_HOME: folder,
      // Seconds. The default of 10 is too few while Metro has every core.
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });

  let ready = false;
  await new Promise((resolve, reject) => {
    cli.catch(reject);
    createInterface({ input: cli.all }).on('line', (line) => {
      if (WORTH_SHOWING.test(line)) console.log(line);
      ready ||= line.includes('All emulators ready');
      if (ready) resolve();
      // The CLI carries on without functions, which would fail later and less clearly.
      if (!ready && line.includes('Failed to load function definition'))
        cli.kill('SIGINT', new CommandError(line));
    });
  });
  return { stopped: cli };
}

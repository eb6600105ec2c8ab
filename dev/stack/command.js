import { once } from 'node:events';
import { execa, ExecaError } from 'execa';
import { LOOPBACK } from './addresses.js';
import { inProject } from './paths.js';

const INTERRUPTED = 130;

/** Keeps the tools from calling home, and Google's libraries from probing for a metadata server. */
const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

const cleanups = [];

/** A failure whose message says all that its reader needs. */
export class CommandError extends Error {}

/** Cleanups run when the command ends for any reason, the last one first. */
export const onStop = (cleanup) => cleanups.push(cleanup);

/** Starts a program that is interrupted, and waited for, when the command ends. */
export function launch(program, args, options) {
  const child = execa(program, args, {
    cwd: inProject(),
    preferLocal: true,
    stdin: 'ignore',
    stdout: 'inherit',
    stderr: 'inherit',
    ...options,
  });
  const ended = Promise.allSettled([child]);
  onStop(() => {
    child.kill('SIGINT');
    return ended;
  });
  return child;
}

export const listen = (server, port, host = LOOPBACK) =>
  once(server.listen(port, host), 'listening');

function report(error) {
  console.error(
    error instanceof CommandError || error instanceof ExecaError ? error.message : error,
  );
  return 1;
}

/** Runs `main` until it ends, fails or is interrupted, then stops all that it started and exits. */
export async function runCommand(main) {
  Object.assign(process.env, OFFLINE);
  const outcome = new Promise((resolve, reject) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
      process.on(signal, () => resolve(INTERRUPTED));
    process.on('uncaughtException', reject);
    main().then(() => resolve(0), reject);
  });
  const exitCode = await outcome.catch(report);
  while (cleanups.length > 0) await cleanups.pop()();
  process.exit(exitCode);
}

import { execa } from 'execa';
import getPort from 'get-port';
import which from 'which';
import { LOOPBACK } from './addresses.js';
import { CommandError } from './command.js';

export async function requireFirebaseCli() {
  if (!(await which('firebase', { nothrow: true }))) {
    throw new CommandError(
      'The Firebase CLI is missing. Install it: npm install -g firebase-tools@14',
    );
  }
  // Run and not just found, because macOS has a `java` command even when it has no Java.
  if ((await execa('java', ['-version'], { reject: false })).failed) {
    throw new CommandError(
      'Java is missing. The Firestore emulator needs it: install a JDK, 17 or later.',
    );
  }
}

/** The first `{ name, port }` of `ports` that something already listens on. */
export async function findBusyPort(ports) {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({ port, host: LOOPBACK })) !== port) return { name, port };
  }
}

import { randomInt } from 'node:crypto';
import { createServer } from 'node:http';
import path from 'node:path';
import serveFiles from 'serve-handler';
import { startInbox } from '../../dev/inbox/startInbox.js';
import { startMediaServer } from '../../dev/media/startMediaServer.js';
import { startModel } from '../../dev/model/startModel.js';
import { DEMO_PROJECT, LOOPBACK, portsFrom } from '../../dev/stack/addresses.js';
import { listen } from '../../dev/stack/command.js';
import { startEmulators } from '../../dev/stack/emulators.js';
import { inProject, scratchFolder } from '../../dev/stack/paths.js';
import { findBusyPort } from '../../dev/stack/prerequisites.js';
import { exportApp } from '../support/exportApp.js';

const webFolder = (ports) => path.join(scratchFolder(ports.app), 'web');

/** Below the range that systems give to outgoing connections, so the ports stay free until used. */
export async function findFreePorts() {
  const ports = portsFrom(20_000 + 20 * randomInt(600));
  return (await findBusyPort(ports)) ? findFreePorts() : ports;
}

/** Serves the app and the inbox on free ports, which also keeps other runs off the whole block. */
export async function claimPorts() {
  const ports = await findFreePorts();
  const serveApp = (request, response) =>
    serveFiles(request, response, { public: webFolder(ports) });
  await listen(createServer(serveApp), ports.app);
  await startInbox(ports);
  await startModel(ports.model);
  await startMediaServer({
    port: ports.media,
    folder: path.join(scratchFolder(ports.app), 'photos'),
  });
  return ports;
}

/**
 * Starts a stack, or joins the one that SINWAN_STACK names, and points this process and its
 * children at it. With `app`, the stack also serves a fresh web export of the dev entry.
 */
export async function openTestStack({ app }) {
  const keptPort = Number(process.env.SINWAN_STACK);
  const ports = keptPort ? portsFrom(keptPort) : await claimPorts();
  await Promise.all([
    keptPort || startEmulators({ ports }),
    app && exportApp(inProject('dev'), webFolder(ports), ['--platform', 'web']),
  ]);
  Object.assign(process.env, {
    SINWAN_STACK: ports.app,
    GCLOUD_PROJECT: DEMO_PROJECT.projectId,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  });
}

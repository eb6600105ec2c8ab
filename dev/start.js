import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import pWaitFor from 'p-wait-for';
import { startInbox } from './inbox/startInbox.js';
import { startMediaServer } from './media/startMediaServer.js';
import { startModel } from './model/startModel.js';
import { addSampleData, sampleAddress } from './sample/addSampleData.js';
import { DEV_PORT, LOOPBACK, portsFrom, urlOf } from './stack/addresses.js';
import { CommandError, launch, onStop, runCommand } from './stack/command.js';
import { startEmulators } from './stack/emulators.js';
import { inProject } from './stack/paths.js';
import { findBusyPort } from './stack/prerequisites.js';
import { reloadFunctionsOnChange } from './stack/reloadFunctions.js';
import { runSchedule } from './stack/runSchedule.js';
import { serverServices } from './stack/serverServices.js';

const OPTIONS = { port: { type: 'string', default: String(DEV_PORT) }, lan: { type: 'boolean' } };

async function requireFreePorts(text) {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1024 || port > 65000) {
    throw new CommandError(`--port takes a number from 1024 to 65000, not "${text}".`);
  }
  const ports = portsFrom(port);
  const busy = await findBusyPort(ports);
  if (!busy) return ports;
  throw new CommandError(
    `Port ${busy.port} (${busy.name}) is in use. Stop what holds it, or move Sinwan: ` +
      `npm run dev -- --port ${port + 100}`,
  );
}

async function startApp(ports, lan) {
  // Expo would look for it in dev/, the root that it is given.
  if (existsSync(inProject('.env'))) process.loadEnvFile(inProject('.env'));
  const expo = launch('expo', [
    'start',
    'dev',
    '--port',
    String(ports.app),
    lan ? '--lan' : '--localhost',
  ]);
  const answers = () =>
    fetch(`${urlOf(ports.app)}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  await Promise.race([expo, pWaitFor(answers, { interval: 250 })]);
  return { stopped: expo };
}

const phoneLines = (ports) =>
  Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `  Expo Go    exp://${address}:${ports.app}`);

function printAddresses(ports, lan) {
  const lines = [
    '\nSinwan is running.\n',
    `  App        ${urlOf(ports.app)}`,
    ...(lan ? phoneLines(ports) : []),
    `  Inbox      ${urlOf(ports.inbox)}`,
    `  Emulators  Auth :${ports.auth}, Firestore :${ports.firestore}, Functions :${ports.functions}`,
    '\nSign in with any e-mail address or phone number: its code arrives in the inbox.',
    `Sample farms: ${['owner', 'supervisor', 'worker'].map((role) => sampleAddress(role)).join(', ')}`,
    'Ctrl-C saves the data and stops everything.\n',
  ];
  console.log(lines.join('\n'));
}

await runCommand(async () => {
  const { port, lan } = parseArgs({ options: OPTIONS }).values;
  const ports = await requireFreePorts(port);

  console.log('Starting the emulators and the app…');
  await mkdir(inProject('.data'), { recursive: true });
  const host = lan ? '0.0.0.0' : LOOPBACK;
  await startInbox(ports);
  await startModel(ports.model);
  await startMediaServer({ port: ports.media, host, folder: inProject('.data/photos') });
  const emulators = await startEmulators({
    ports,
    host,
    dataFolder: inProject('.data/emulators'),
  });
  const services = serverServices(ports);
  await addSampleData(services);
  runSchedule(services);
  const app = await startApp(ports, lan);
  onStop(() => console.log('\nSaving to .data/ and stopping…'));
  reloadFunctionsOnChange();

  printAddresses(ports, lan);
  await Promise.race([emulators.stopped, app.stopped]);
});

import { runCommand } from '../../dev/stack/command.js';
import { startEmulators } from '../../dev/stack/emulators.js';
import { reloadFunctionsOnChange } from '../../dev/stack/reloadFunctions.js';
import { claimPorts } from './testStack.js';

await runCommand(async () => {
  const ports = await claimPorts();
  const emulators = await startEmulators({ ports });
  reloadFunctionsOnChange();
  console.log(
    `Ready until Ctrl-C. In another terminal:\n\n  SINWAN_STACK=${ports.app} npm run test:e2e\n`,
  );
  await emulators.stopped;
});

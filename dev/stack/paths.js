import { realpathSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const inProject = (...parts) => path.join(ROOT, ...parts);

/** Where the stack on `appPort` keeps what lasts only as long as it does. */
export const scratchFolder = (appPort) =>
  path.join(realpathSync(tmpdir()), `sinwan-stack-${appPort}`);

import { utimesSync } from 'node:fs';
import { watch } from 'chokidar';
import { inProject } from './paths.js';

/** The emulator watches only its entry's folder, so a change to the code behind it is passed on. */
export function reloadFunctionsOnChange() {
  const touchEntry = () => utimesSync(inProject('dev/functions/index.js'), new Date(), new Date());
  watch(['functions', 'domain'], { cwd: inProject(), ignoreInitial: true }).on('all', touchEntry);
}

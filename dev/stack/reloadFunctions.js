import { utimesSync, watch } from 'node:fs';
import { inProject } from './paths.js';

/** The emulator watches only its entry's folder, so a change to the code behind it is passed on. */
export function reloadFunctionsOnChange() {
  const touchEntry = () => utimesSync(inProject('dev/functions/index.js'), new Date(), new Date());
  for (const folder of ['functions', 'domain']) {
    watch(inProject(folder), { recursive: true }, touchEntry);
  }
}

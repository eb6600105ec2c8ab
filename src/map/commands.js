import isEqual from 'fast-deep-equal';

import { packChanges, packPalms, unedited } from './palmMessages.js';

/** The small parts of a drawing, each with the command that carries it whole. */
const COMMANDS = {
  tool: 'chooseTool',
  outline: 'showOutline',
  grids: 'showGrids',
  markedIndex: 'markPalm',
  chosen: 'ringChosen',
  crowded: 'ringCrowded',
  outside: 'ringOutside',
  here: 'showHere',
};

function palmCommands(before, { palms, markOf, spacingM, edits }) {
  const isNew = palms !== before.palms || markOf !== before.markOf || spacingM !== before.spacingM;
  const hasNewEdits = edits && (isNew || edits !== before.edits);
  const changes = hasNewEdits && packChanges(palms, isNew ? unedited(palms) : before.edits, edits);
  if (isNew) return [['showPalms', { packed: packPalms(palms, markOf), spacingM, changes }]];
  return changes ? [['changePalms', changes]] : [];
}

/** Everything that crosses the bridge to turn one drawing into the next: `[command, detail]`s. */
export const commandsBetween = (before, after) => [
  // Looking at the same place again still moves the map, which the user may have panned.
  ...(after.view === before.view ? [] : [['lookAt', after.view]]),
  ...palmCommands(before, after),
  ...Object.entries(COMMANDS)
    .filter(([part]) => !isEqual(before[part], after[part]))
    .map(([part, command]) => [command, after[part]]),
];

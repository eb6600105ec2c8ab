import { writeCoordinates } from '../../../domain/coordinates.js';

/** The text of a request for 'mapping' or a 'correction'. What is not known is left out. */
export const requestMessage = ({ t, format }, { kind, name, position, palms, note }) =>
  [
    t(`tools.${kind}.opening`),
    t('tools.lines.farm', { name }),
    position && t('tools.lines.location', { at: format.leftToRight(writeCoordinates(position)) }),
    palms > 0 && t('tools.lines.palms', { palms }),
    note.trim(),
  ]
    .filter(Boolean)
    .join('\n');

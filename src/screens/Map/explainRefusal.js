import { MAX_CORNERS, MAX_PALMS, SPACING_M } from '../../../domain/limits.js';

export function explainRefusal({ code, details }, t) {
  const key = details?.smallestSpacingM === null ? 'too-large' : code;
  return t(`map.refusals.${key}`, {
    ...SPACING_M,
    maxPalms: MAX_PALMS,
    maxCorners: MAX_CORNERS,
    spacing: details?.smallestSpacingM,
  });
}

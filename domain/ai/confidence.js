const SURE_FROM = 0.5;

export const isUncertain = (confidence) => confidence < SURE_FROM;

/** A whole percentage, which never rounds an uncertain result up to 50. */
export function percentOf(confidence) {
  const percent = Math.round(confidence * 100);
  return isUncertain(confidence) ? Math.min(percent, SURE_FROM * 100 - 1) : percent;
}

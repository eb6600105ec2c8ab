const TIME_DIGITS = 9;

/** Sorts as text: by time, and then by install, so that a tie falls the same way everywhere. */
export const stampOf = (madeAt, installId) =>
  madeAt.toString(36).padStart(TIME_DIGITS, '0') + installId;

export const installOf = (stamp) => stamp.slice(TIME_DIGITS);

export const MAX_PALMS = 20000;
export const MAX_PALM_NUMBER = 999999;
export const MAX_AGE_YEARS = 150;
export const MAX_CORNERS = 1000;
export const SPACING_M = { min: 1, max: 20 };
export const MAX_NAME_LENGTH = 60;
export const MAX_AMOUNT = 1e11;
export const MAX_KG = 1e7;

/** Keeps a harvest, with the palms that were edited alone, within Firestore's 1 MiB a document. */
export const MAX_OWN_SHARES = 4000;

/** Keeps a block of palms, each with a note of its own, within Firestore's 1 MiB a document. */
export const MAX_NOTE_LENGTH = 500;

/** A batch is small enough for a weak signal and one transaction. A lone change may be larger. */
export const BATCH = { changes: 50, characters: 80000 };
export const MAX_CHANGE_CHARACTERS = 250000;

/** One write is one stored value, and Android cannot read a value of more than about 2 MB. */
export const MAX_WRITE_CHARACTERS = 900000;

/** A photo travels as a data URI, in a request of under 400 kB that may also hold its miniature. */
export const MAX_PHOTO_CHARACTERS = 355000;

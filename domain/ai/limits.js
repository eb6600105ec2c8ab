/** How long each waits for the model. Each outlasts the one before, so a stall is reported as one. */
export const WAIT_MS = { model: 45_000, server: 60_000, phone: 65_000 };

/** The small copy of a date's photo that is shown to the model again once it has been corrected. */
export const MINIATURE = { side: 384, characters: 40_000 };

export const MOST_EXAMPLES = 8;
export const MOST_ALTERNATIVES = 3;

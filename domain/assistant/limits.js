export const MAX_QUESTION_LENGTH = 500;

/** With the calendars and the instructions, these keep a request to the model under 32 kB. */
export const MAX_BYTES = { summary: 11_000, history: 3000 };

/** A value's size as it reaches the model: JSON inside a JSON string. */
export const bytesOf = (value) =>
  new TextEncoder().encode(JSON.stringify(JSON.stringify(value))).length;

/** As many of the latest `{ question, answer }` turns as fit. */
export const latestTurns = (turns) =>
  bytesOf(turns) <= MAX_BYTES.history ? turns : latestTurns(turns.slice(1));

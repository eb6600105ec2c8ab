import { mixed, number, object, setLocale, string } from 'yup';
import { isDay } from './days.js';
import { MAX_AMOUNT, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits.js';
import { parseNumber, readingsOf } from './numbers.js';
import { toPlainText } from './text.js';

// A form casts typed text with these schemas; a change must pass them strictly, with no casting.
// Messages are `{ code, ...details }`, which the screens put into the user's language.
setLocale({
  mixed: {
    default: () => ({ code: 'invalid' }),
    required: () => ({ code: 'required' }),
    notNull: () => ({ code: 'required' }),
    oneOf: () => ({ code: 'required' }),
  },
  string: { matches: () => ({ code: 'required' }), max: ({ max }) => ({ code: 'tooLong', max }) },
  number: {
    min: ({ min }) => ({ code: 'tooSmall', min }),
    max: ({ max }) => ({ code: 'tooBig', max }),
    positive: () => ({ code: 'notPositive' }),
    integer: () => ({ code: 'notWhole' }),
  },
});

function castTypedNumber(_cast, typed) {
  if (typeof typed !== 'string') return typed;
  return toPlainText(typed) === '' ? null : (parseNumber(typed) ?? NaN);
}

function whyNotANumber({ originalValue }) {
  const [small, large] = readingsOf(originalValue).map(String);
  if (large) return { code: 'numberAmbiguous', small, large };
  const hasUnit = /\p{Nd}/u.test(originalValue) && /[\p{L}\p{Sc}]/u.test(originalValue);
  return { code: hasUnit ? 'numberWithUnit' : 'numberUnreadable' };
}

export const ID_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
export const ID_LENGTH = 16;
export const ID_PATTERN = `[0-9A-Za-z]{${ID_LENGTH}}`;

export const idSchema = string()
  .required()
  .matches(new RegExp(`^${ID_PATTERN}$`));
export const numberSchema = number().transform(castTypedNumber).typeError(whyNotANumber);
export const amountSchema = numberSchema.min(0).max(MAX_AMOUNT);
export const decimalSchema = (max) =>
  numberSchema.test({
    skipAbsent: true,
    test: (value) => Number(value.toFixed(max)) === value,
    message: () => ({ code: 'tooManyDecimals', max }),
  });
export const nameSchema = string().trim().max(MAX_NAME_LENGTH);
export const noteSchema = string().trim().max(MAX_NOTE_LENGTH);
export const currencySchema = string().matches(/^[A-Z]{3}$/);
export const monthSchema = string()
  .required()
  .matches(/^\d{4}-(0[1-9]|1[0-2])$/);
/** A path that MediaStore gave, or null. */
export const photoSchema = string().max(500).nullable().defined();

/** For bulky values, which a plain function checks many times faster than a nested schema. */
export const satisfying = (isValid) => mixed().test({ skipAbsent: true, test: (v) => isValid(v) });
export const daySchema = satisfying((day) => typeof day === 'string' && isDay(day)).transform(
  (day) => day || null,
);

export const pastDaySchema = (today) =>
  withRule(daySchema.required(), (day) => day > today && 'futureDay');

/** Adds a rule to a form's schema. `findProblem(value, otherValues)` gives a problem's code, if any. */
export const withRule = (schema, findProblem) =>
  schema.test((value, { parent, createError }) => {
    const code = findProblem(value, parent);
    return !code || createError({ message: () => ({ code }) });
  });

export const exactly = (shape) => object(shape).noUnknown().required();
export const passes = (schema, value) => schema.isValidSync(value, { strict: true });

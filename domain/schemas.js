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
  string: { max: ({ max }) => ({ code: 'tooLong', max }) },
  number: {
    min: ({ min }) => ({ code: 'tooSmall', min }),
    max: ({ max }) => ({ code: 'tooBig', max }),
    integer: () => ({ code: 'notWhole' }),
  },
});

function castTypedNumber(_cast, typed) {
  if (typeof typed !== 'string') return typed;
  return toPlainText(typed) === '' ? null : (parseNumber(typed) ?? NaN);
}

function whyNotANumber({ originalValue }) {
  const [small, large] = readingsOf(originalValue).map(String);
  return large ? { code: 'numberAmbiguous', small, large } : { code: 'numberUnreadable' };
}

export const ID_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
export const ID_LENGTH = 16;
export const ID_PATTERN = `[0-9A-Za-z]{${ID_LENGTH}}`;

export const idSchema = string()
  .required()
  .matches(new RegExp(`^${ID_PATTERN}$`));
export const numberSchema = number().transform(castTypedNumber).typeError(whyNotANumber);
export const amountSchema = numberSchema.min(0).max(MAX_AMOUNT);
export const nameSchema = string().trim().max(MAX_NAME_LENGTH);
export const noteSchema = string().trim().max(MAX_NOTE_LENGTH);

/** For bulky values, which a plain function checks many times faster than a nested schema. */
export const satisfying = (isValid) => mixed().test({ skipAbsent: true, test: (v) => isValid(v) });
export const daySchema = satisfying((day) => typeof day === 'string' && isDay(day));

export const pastDaySchema = (today) =>
  daySchema
    .required()
    .test({ test: (day) => !(day > today), message: () => ({ code: 'futureDay' }) });

export const exactly = (shape) => object(shape).noUnknown().required();
export const passes = (schema, value) => schema.isValidSync(value, { strict: true });

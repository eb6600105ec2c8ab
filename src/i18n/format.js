import { dateOf } from '../../domain/days.js';
import { digitsOf, fromMinor } from '../../domain/money.js';
import { writeRanges } from '../../domain/palms/numberRanges.js';
import { withWesternDigits } from '../../domain/text.js';
import { LANGUAGES } from './languages.js';

/** Keeps a range, a signed number or a phone number in order inside right-to-left text. */
const leftToRight = (text) => `\u2066${text}\u2069`;

/** Keeps a name that a user typed, in any script, from reordering the sentence around it. */
const isolate = (text) => `\u2068${text}\u2069`;

/** Lets a large amount wrap after its currency, and not in the middle of its digits. */
export const wrappable = (text) => String(text).replaceAll('\u00a0', ' ');

/** Keeps a line from ending in the middle of a range. */
const unbroken = (ranges) => ranges.replaceAll('–', '–\u2060');

// On iOS, Hermes ignores a locale's choice of digits, so a figure may come in Arabic ones.
const FIGURE = /\p{Nd}[\p{Nd},.٬٫]*/u;

const formatters = new Map();

// Building a formatter costs far more than using one.
function formatter(kind, locale, options) {
  const key = JSON.stringify([kind, locale, options]);
  if (!formatters.has(key)) formatters.set(key, new Intl[kind](locale, options));
  return formatters.get(key);
}

function number(value, maximumFractionDigits = 2, minimumFractionDigits = 0) {
  const options = { maximumFractionDigits, minimumFractionDigits };
  const text = formatter('NumberFormat', 'en', options).format(value);
  return value < 0 ? leftToRight(text) : text;
}

export function createFormat(language) {
  const date = (moment, options) =>
    withWesternDigits(
      formatter('DateTimeFormat', LANGUAGES[language].locale, options).format(moment),
    );
  const shortDay = (day) => date(dateOf(day), { day: 'numeric', month: 'short', year: 'numeric' });
  const yearlyDay = (day) => date(dateOf(day), { day: 'numeric', month: 'short' });

  /** Takes minor units. A whole amount goes without its decimals. */
  function money(minor, currency) {
    const amount = fromMinor(minor, currency);
    const digits = Number.isInteger(amount) ? 0 : digitsOf(currency);
    const options = {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    };
    const text = formatter('NumberFormat', LANGUAGES[language].locale, options).format(
      Math.abs(amount),
    );
    const figure = number(Math.abs(amount), digits, digits);
    return isolate(text.replace(FIGURE, amount < 0 ? leftToRight(`−${figure}`) : figure));
  }

  return {
    number,
    leftToRight,
    isolate,
    brief: (text) => text.replace(/\s+/g, ' ').replace(/^(.{60}\S{0,12}).+/u, '$1…'),
    money,
    month: (month) => date(dateOf(month), { month: 'long', year: 'numeric' }),
    facts: (...facts) => facts.filter(Boolean).map(isolate).join(' · '),
    ranges: (ranges, most = 12) =>
      leftToRight(
        unbroken(writeRanges(ranges.slice(0, most))) + (ranges.length > most ? ' …' : ''),
      ),
    day: (day) => date(dateOf(day), { day: 'numeric', month: 'long', year: 'numeric' }),
    shortDay,
    period: ({ from, to }) => `${shortDay(from)} – ${shortDay(to)}`,
    /** These three leave out the year, for what comes round every year. January is 1. */
    yearlyDay,
    yearlyPeriod: ({ from, to }) => `${yearlyDay(from)} – ${yearlyDay(to)}`,
    monthName: (monthNumber, month = 'long') =>
      date(new Date(2000, monthNumber - 1, 15), { month }),
    percent: (value) => leftToRight(`${number(value)}%`),
    moment: (time) =>
      date(time, {
        day: 'numeric',
        month: 'short',
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: 'h23',
      }),
  };
}

import { toPlainText } from './text.js';

/** Whole digits, plain or grouped in thousands or in lakhs, and then any decimals. */
function notation(groupMark, decimalMark) {
  const thousands = `[1-9]\\d{0,2}(?:${groupMark}\\d{3})+`;
  const lakhs = `[1-9]\\d?(?:${groupMark}\\d{2})+${groupMark}\\d{3}`;
  return new RegExp(`^([+-]?)(\\d*|${thousands}|${lakhs})(?:${decimalMark}(\\d*))?$`);
}

// A lone point is always decimal: prices in dinars have three decimals.
const POINT_DECIMAL = notation(' ', '\\.');
const OTHER_NOTATIONS = [notation(' ', ','), notation(',', '\\.'), notation('\\.', ',')];

function withPlainMarks(text) {
  return toPlainText(text)
    .replace(/[٫۔]/g, '.')
    .replace(/،/g, ',')
    .replace(/[\s٬'’]+/g, ' ')
    .replace('−', '-');
}

function readAs(pattern, text) {
  const [, sign, whole, decimals = ''] = pattern.exec(text) ?? [];
  return whole || decimals ? [Number(`${sign}0${whole.replace(/\D/g, '')}.${decimals}`)] : [];
}

/** Every number that the text could mean: none if it is unreadable, two if it is ambiguous. */
export function readingsOf(text) {
  const plain = withPlainMarks(String(text));
  const usual = readAs(POINT_DECIMAL, plain);
  if (usual.length > 0) return usual.filter(Number.isFinite);
  const readings = OTHER_NOTATIONS.flatMap((pattern) => readAs(pattern, plain));
  return [...new Set(readings)].filter(Number.isFinite);
}

export function parseNumber(text) {
  const readings = readingsOf(text);
  return readings.length === 1 ? readings[0] : null;
}

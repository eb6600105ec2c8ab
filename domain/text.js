const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const INVISIBLE_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

// Both runs of digits start at a multiple of 16.
export const withWesternDigits = (text) =>
  text.replace(EASTERN_DIGITS, (digit) => digit.charCodeAt(0) % 16);

/** Typed or pasted text with its digits as 0–9, and without direction marks or outer spaces. */
export function toPlainText(text) {
  return withWesternDigits(text.normalize('NFKC')).replace(INVISIBLE_MARKS, '').trim();
}

/** A name without what varies between spellings of it: case, marks, spaces, "Al-", letter forms. */
export function foldName(text) {
  return toPlainText(text)
    .normalize('NFD')
    .replace(/[\p{M}ـʻʼʾʿ]/gu, '')
    .toLowerCase()
    .replace(/[ىیے]/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(/[ةۃہھ]/g, 'ه')
    .replace(/ٱ/g, 'ا')
    .replace(/^([ae]l[\s\p{Pd}]+|ال)/u, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

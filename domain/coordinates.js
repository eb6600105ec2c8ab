import { parseNumber } from './numbers.js';
import { toPlainText } from './text.js';

const DECIMAL = String.raw`([+-]?\d{1,3}(?:\.\d+)?)`;
const COMMA_DECIMAL = String.raw`([+-]?\d{1,3},\d+)`;
const PART = String.raw`(\d+(?:\.\d+)?)\s*`;
const ANGLE = String.raw`${PART}°?\s*(?:${PART}['′’]\s*(?:${PART}["”′']+\s*)?)?`;

// A link can hold a dropped pin and the centre of its view. The pin comes first.
const PAIRS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&](?:q|query|ll|coordinate|destination)=(?:loc:)?${DECIMAL},[ +]*${DECIMAL}`,
  `(?:/place/|/search/|/@|^geo:)${DECIMAL},[ +]*${DECIMAL}`,
  String.raw`#map=\d+/${DECIMAL}/${DECIMAL}`,
  String.raw`^${COMMA_DECIMAL}(?:,?\s+|;\s*)${COMMA_DECIMAL}$`,
  String.raw`^\(?(?!\d+,\d+$)${DECIMAL}°?[\s,;]+${DECIMAL}°?\)?$`,
].map((pattern) => new RegExp(pattern));

const WITH_HEMISPHERES = new RegExp(String.raw`^${ANGLE}([NS])[\s,;]*${ANGLE}([EW])$`, 'i');

function readPair(text) {
  const match = PAIRS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match?.slice(1).map((degrees) => parseNumber(degrees.replace(',', '.')));
}

function readWithHemispheres(text) {
  const match = WITH_HEMISPHERES.exec(text);
  const toDegrees = ([degrees, minutes = 0, seconds = 0, side]) =>
    (Number(degrees) + minutes / 60 + seconds / 3600) * (/[SW]/i.test(side) ? -1 : 1);
  return match && [match.slice(1, 5), match.slice(5)].map(toDegrees);
}

/** The `{ lat, lng }` in pasted text, latitude first or as a maps link, in any digits; or null. */
export function parseCoordinates(pasted) {
  const text = toPlainText(pasted)
    .replace(/[٫۔]/g, '.')
    .replace(/[،؛]|%2C/gi, ',')
    .replace(/%20/g, ' ')
    .replace(/−/g, '-');
  const [lat, lng] = readPair(text) ?? readWithHemispheres(text) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Latitude first and to about a metre, as any map's search box takes it. */
export const writeCoordinates = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

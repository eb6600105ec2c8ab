import { StyleSheet } from 'react-native';
import { COLOR, TONE } from '../constants/theme.js';

const COLORS = [COLOR, ...Object.values(TONE)].flatMap(Object.values);
const FONT_SIZES = [12, 14, 16, 18, 20, 22, 24, 28, 32];

// A browser restyles the whole page for a value that is new to it, so the usual ones come first.
for (const color of COLORS) StyleSheet.create({ usual: { color, backgroundColor: color } });
for (const fontSize of FONT_SIZES) StyleSheet.create({ usual: { fontSize } });

/** For a style that follows a few plain traits. Each is registered once, which is far cheaper to draw. */
export function styleBy(describe) {
  const sheets = {};
  return (...traits) =>
    (sheets[traits] ??= StyleSheet.create({ style: describe(...traits) })).style;
}

import jpeg from 'jpeg-js';

/** The mean `[red, green, blue]` of the middle of a JPEG data URI, where its subject should be. */
export function colourOf(uri) {
  const { width, height, data } = jpeg.decode(Buffer.from(uri.split(',')[1], 'base64'));
  const sums = [0, 0, 0];
  let pixels = 0;
  for (let y = Math.floor(height * 0.4); y < height * 0.6; y += 1) {
    for (let x = Math.floor(width * 0.4); x < width * 0.6; x += 1) {
      for (const channel of sums.keys()) sums[channel] += data[4 * (y * width + x) + channel];
      pixels += 1;
    }
  }
  return sums.map((sum) => sum / pixels);
}

const NOTHING_ALIKE = 90;

/** Of `[name, colour]` pairs, those near a colour, as `{ name, confidence }` with the nearest first. */
export function resembling(colour, swatches) {
  const likeness = (other) =>
    1 - Math.hypot(...other.map((value, channel) => value - colour[channel])) / NOTHING_ALIKE;
  return swatches
    .map(([name, other]) => ({ name, confidence: Math.round(92 * likeness(other)) / 100 }))
    .filter(({ confidence }) => confidence > 0)
    .sort((a, b) => b.confidence - a.confidence);
}

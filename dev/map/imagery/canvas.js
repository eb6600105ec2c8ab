export const TURN = 2 * Math.PI;

/** Kept off the GPU, where thousands of small shapes would compete with the map. */
export const createContext = (size) =>
  new OffscreenCanvas(size, size).getContext('2d', { willReadFrequently: true });

/** Random numbers in [0, 1) that depend only on some integers, so that tiles agree where they meet. */
export function randomFor(...seeds) {
  const scramble = (value) => Math.imul(value ^ (value >>> 15), 0x2c1b3c6d);
  let state = seeds.reduce((mixed, seed) => scramble(scramble(mixed + seed)), 7);
  return () => {
    state = (state + 0x9e3779b9) | 0;
    return (scramble(scramble(state)) >>> 0) / 2 ** 32;
  };
}

export const pick = (random, options) => options[Math.floor(random() * options.length)];

export function fillBox(context, color, ...box) {
  context.fillStyle = color;
  context.fillRect(...box);
}

export function fillDisc(context, color, x, y, radius) {
  context.fillStyle = color;
  context.beginPath();
  context.arc(x, y, radius, 0, TURN);
  context.fill();
}

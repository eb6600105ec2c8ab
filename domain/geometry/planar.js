// Arithmetic on [x, y] points and on closed rings of them.

export const minus = (a, b) => [a[0] - b[0], a[1] - b[1]];

export const dot = (a, b) => a[0] * b[0] + a[1] * b[1];

export const distance = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);

export const between = (a, b, share) => [
  a[0] * (1 - share) + b[0] * share,
  a[1] * (1 - share) + b[1] * share,
];

export const sum = (values) => values.reduce((total, value) => total + value, 0);

export const edgesOf = (ring) => ring.slice(1).map((end, index) => [ring[index], end]);

export const perimeterOf = (ring) => sum(edgesOf(ring).map(([a, b]) => distance(a, b)));

/** The signed areas of the triangles that fan out from a ring's first corner. */
export const fanAreas = (ring) =>
  edgesOf(ring.map((corner) => minus(corner, ring[0]))).map(
    ([a, b]) => (a[0] * b[1] - a[1] * b[0]) / 2,
  );

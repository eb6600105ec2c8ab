// Two palms from one root, on a 100 × 100 canvas.

const TRUNKS =
  'M39 96C33 76 31 52 35.5 29h4C38.5 50 41 68 46.5 82 52 74 60 62 66 49l3.2 1.6C63.5 66 57 80 53 96Z';

// Each frond is its tip, and the point that it arches towards, seen from the crown's centre.
const FRONDS = [
  [-25, 21, -22, 2],
  [-31, 4, -19, -10],
  [-24, -15, -9, -19],
  [-4, -26, 4, -14],
  [19, -20, 3, -19],
  [30, -3, 16, -15],
  [22, 13, 17, -2],
  [-11, 23, -12, 7],
];

function crown(x, y, scaleX, scaleY) {
  const at = (dx, dy) => `${(x + dx * scaleX).toFixed(1)} ${(y + dy * scaleY).toFixed(1)}`;
  return FRONDS.map(([tipX, tipY, archX, archY]) => {
    const underside = at(tipX * 0.45 + archX * 0.1, tipY * 0.45 + archY * 0.1);
    return `M${at(0, 0)}Q${at(archX, archY)} ${at(tipX, tipY)}Q${underside} ${at(0, 0)}Z`;
  });
}

export const MARK_PATHS = [TRUNKS, ...crown(37.5, 29, 1, 1), ...crown(67.5, 50, -0.85, 0.78)];

// Two palms from one root, on a 100 × 100 canvas.

const TRUNKS =
  'M38 96C31 76 29 52 33.5 29h4C36.5 50 39 70 45.5 84 53 79 64 69 72 56l3 2C68 72 58 83 53 96Z';

// Each frond is its tip, and the point that it arches towards, seen from the crown's centre.
const FRONDS = [
  [-25, 21, -22, 2],
  [-31, 4, -19, -10],
  [-24, -15, -9, -19],
  [-4, -26, 4, -14],
  [19, -20, 3, -19],
  [30, -3, 16, -15],
  [17, 16, 15, 1],
  [-12, 23, -11, 8],
];

function crown(x, y, scaleX, scaleY) {
  const at = (dx, dy) => `${(x + dx * scaleX).toFixed(1)} ${(y + dy * scaleY).toFixed(1)}`;
  return FRONDS.map(([tipX, tipY, archX, archY]) => {
    const underside = at(tipX * 0.45 + archX * 0.1, tipY * 0.45 + archY * 0.1);
    return `M${at(0, 0)}Q${at(archX, archY)} ${at(tipX, tipY)}Q${underside} ${at(0, 0)}Z`;
  });
}

export const MARK_PATH = [TRUNKS, ...crown(35.5, 29, 1, 1), ...crown(73.5, 57, -0.76, 0.72)].join(
  '',
);

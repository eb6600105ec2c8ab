// An outline being edited is a list of open rings of [lng, lat] corners: the boundary, then its
// holes. GeoJSON closes each ring by repeating its first corner.

const isSame = (a, b) => a[0] === b[0] && a[1] === b[1];

export const toPolygon = (rings) => ({
  type: 'Polygon',
  coordinates: rings.map((ring) => [...ring, ...ring.slice(0, 1)]),
});

/** A corner that was given twice in a row counts once. */
export const toRings = (polygon) =>
  polygon.coordinates.map((ring) =>
    ring.filter((corner, index) => !isSame(corner, ring[(index + 1) % ring.length])),
  );

export const withCornerAt = (rings, { ring, index }, { lat, lng }) =>
  rings.map((corners, at) =>
    at === ring ? [...corners.slice(0, index), [lng, lat], ...corners.slice(index + 1)] : corners,
  );

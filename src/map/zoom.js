// The world is 512 points wide at zoom 0, and twice as wide at each zoom after it.
const EQUATOR_METRES_PER_POINT = 40075016.686 / 512;

export const ZOOM = { min: 3, region: 15, farm: 17, palm: 19, max: 22 };

export const metresPerPoint = (zoom, lat) =>
  (EQUATOR_METRES_PER_POINT * Math.cos((lat * Math.PI) / 180)) / 2 ** zoom;

/** The zoom at which a length on the ground covers so many points of the screen. */
export const zoomToSpan = (metres, points, lat) =>
  Math.log2((metresPerPoint(0, lat) * points) / metres);

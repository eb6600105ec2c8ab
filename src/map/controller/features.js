export const feature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});

export const collection = (features) => ({ type: 'FeatureCollection', features });

export const emptySource = () => ({ type: 'geojson', data: collection([]) });

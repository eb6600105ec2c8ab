export const feature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});

export const pointAt = ({ lat, lng }, properties) => feature('Point', [lng, lat], properties);

export const collection = (features) => ({ type: 'FeatureCollection', features });

export const emptySource = () => ({ type: 'geojson', data: collection([]) });

export const fill = (map, source, features) => map.getSource(source).setData(collection(features));

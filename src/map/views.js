import { bbox } from '@turf/bbox';

// A view is where the map looks. Handing the map a new one moves it.

export const viewAt = ({ lat, lng }, zoom) => ({ center: [lng, lat], zoom });

export const viewOf = (polygon) => ({ bounds: bbox(polygon) });

'use dom';

import 'mapbox-gl/dist/mapbox-gl.css';

import GlCanvas from './GlCanvas';

async function loadMapbox(accessToken) {
  const { default: gl } = await import('mapbox-gl');
  return {
    gl,
    imagery: { url: 'mapbox://mapbox.satellite', tileSize: 256 },
    // A style with text must name its glyphs, but with a local font family none is fetched.
    style: { glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf' },
    options: { accessToken, localFontFamily: 'sans-serif', performanceMetricsCollection: false },
  };
}

export default function MapboxCanvas({ accessToken, ...props }) {
  return <GlCanvas {...props} loadEngine={() => loadMapbox(accessToken)} />;
}

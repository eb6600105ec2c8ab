export const mapboxSetup = (accessToken) => ({
  imagery: { url: 'mapbox://mapbox.satellite', tileSize: 256 },
  // A style with text must name its glyphs, but with a local font family none is fetched.
  style: { glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf' },
  options: { accessToken, localFontFamily: 'sans-serif', performanceMetricsCollection: false },
});

'use dom';

import gl from 'mapbox-gl';
import 'mapbox-gl/dist/mapbox-gl.css';

import GlCanvas from './GlCanvas';
import { mapboxSetup } from './mapboxSetup.js';

export default function MapboxPage({ accessToken, ...props }) {
  return <GlCanvas {...props} engine={{ gl, ...mapboxSetup(accessToken) }} />;
}

'use dom';

import gl from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';

import GlCanvas from '../../src/map/GlCanvas';
import { drawTile, TILES } from './imagery/drawTile.js';

gl.addProtocol('sample', async ({ url }) => ({ data: drawTile(...url.match(/\d+/g).map(Number)) }));

export default function SamplePage({ notice, ...props }) {
  const engine = {
    gl,
    imagery: { tiles: ['sample://{z}/{x}/{y}'], ...TILES },
    options: { attributionControl: { compact: false, customAttribution: notice } },
  };
  return <GlCanvas {...props} engine={engine} />;
}

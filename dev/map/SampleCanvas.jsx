'use dom';

import 'maplibre-gl/dist/maplibre-gl.css';

import GlCanvas from '../../src/map/GlCanvas';
import { drawTile, TILES } from './imagery/drawTile.js';

async function loadMapLibre(notice) {
  const { default: gl } = await import('maplibre-gl');
  gl.addProtocol('sample', async ({ url }) => ({
    data: drawTile(...url.match(/\d+/g).map(Number)),
  }));
  return {
    gl,
    imagery: { tiles: ['sample://{z}/{x}/{y}'], ...TILES },
    options: { attributionControl: { compact: false, customAttribution: notice } },
  };
}

export default function SampleCanvas({ notice, ...props }) {
  return <GlCanvas {...props} loadEngine={() => loadMapLibre(notice)} />;
}

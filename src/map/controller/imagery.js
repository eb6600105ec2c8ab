import { MAP_COLOR } from '../../constants/mapTheme.js';

const IMAGERY_LAYER = { id: 'imagery', type: 'raster', source: 'imagery' };

const sourceOf = (engine) => ({ type: 'raster', ...engine.imagery });

/** Inline, with imagery as its only remote part, so that a farm draws with no network. */
export const styleOf = (engine) => ({
  version: 8,
  ...engine.style,
  sources: { imagery: sourceOf(engine) },
  layers: [
    { id: 'ground', type: 'background', paint: { 'background-color': MAP_COLOR.ground } },
    IMAGERY_LAYER,
  ],
});

/** Says when imagery stops or starts arriving, and asks for it again when the network returns. */
export function watchImagery(map, engine, onChange) {
  let hasImagery = true;

  function note(isArriving) {
    if (isArriving !== hasImagery) onChange(isArriving);
    hasImagery = isArriving;
  }

  function retry() {
    if (hasImagery) return;
    map.removeLayer('imagery').removeSource('imagery');
    const [, aboveGround] = map.getStyle().layers;
    map.addSource('imagery', sourceOf(engine)).addLayer(IMAGERY_LAYER, aboveGround.id);
  }

  map.on('data', ({ sourceId, tile }) => sourceId === 'imagery' && tile && note(true));
  map.on('error', ({ sourceId, error }) => {
    if (sourceId === 'imagery') note(false);
    else window.reportError(error);
  });
  window.addEventListener('online', retry);
  map.on('remove', () => window.removeEventListener('online', retry));
}

import { SPACING_M } from '../../../domain/limits.js';
import { rangesInclude } from '../../../domain/ranges.js';
import { applyChanges, unpackPalms } from '../palmMessages.js';
import { addGridLayer } from './gridLayer.js';
import { createHereMarker } from './hereMarker.js';
import { addMarkImages } from './markImages.js';
import { addOutlineLayer } from './outlineLayer.js';
import { addPalmLayer } from './palmLayer.js';
import { createPin } from './pin.js';

/** Everything drawn over the imagery, and the `commands` that change it. */
export function createScene(gl, map) {
  addMarkImages(map);
  const outline = addOutlineLayer(gl, map);
  const grids = addGridLayer(gl, map, outline);
  const pin = createPin(gl, map);
  const rings = new Map();
  let palmLayer = addPalmLayer(map, [], SPACING_M.max);
  let markedIndex = null;

  function pinMarkedPalm() {
    const palm = palmLayer.palmAt(markedIndex);
    if (palm) pin.show(palm);
    else pin.hide();
  }

  const ring = (source) => (ranges) => {
    rings.set(source, ranges);
    palmLayer.ring(source, ranges);
  };

  const commands = {
    showOutline: outline.show,
    showGrids: grids.show,
    showHere: createHereMarker(gl, map),
    ringChosen: ring('chosen'),
    ringCrowded: ring('crowded'),
    ringOutside: ring('outside'),
    showPalms({ packed, spacingM, changes }) {
      const palms = unpackPalms(packed);
      if (changes) applyChanges(palms, changes);
      palmLayer.remove();
      palmLayer = addPalmLayer(map, palms, spacingM);
      rings.forEach((ranges, source) => palmLayer.ring(source, ranges));
      pinMarkedPalm();
    },
    changePalms(changes) {
      const touched = palmLayer.change(changes);
      for (const [source, ranges] of rings) {
        if (touched.some((index) => rangesInclude(ranges, index))) palmLayer.ring(source, ranges);
      }
      pinMarkedPalm();
    },
    markPalm(index) {
      markedIndex = index;
      pinMarkedPalm();
    },
  };

  return {
    commands,
    outline,
    grids,
    pin,
    palmLayer: () => palmLayer,
    isMarked: (index) => index === markedIndex,
    liftPalm(palm) {
      palmLayer.lift(palm.index);
      pin.lift(palm);
    },
    returnPalm(palm) {
      palmLayer.putDown(palm.index);
      pinMarkedPalm();
    },
  };
}

import { SPACING_M } from '../../../domain/limits.js';
import { unpackPalms } from '../palmMessages.js';
import { addOutlineLayer } from './outlineLayer.js';
import { addPalmLayer } from './palmLayer.js';
import { createPin } from './pin.js';

/** Everything drawn over the imagery. */
export function createScene(gl, map) {
  const outline = addOutlineLayer(map);
  const pin = createPin(gl, map);
  let palmLayer = addPalmLayer(map, [], { spacingM: SPACING_M.max, firstNewIndex: 0 });
  let markedIndex = null;

  function pinMarkedPalm() {
    const palm = palmLayer.palms[markedIndex];
    if (palm) pin.show(palm);
    else pin.hide();
  }

  return {
    outline,
    palmLayer: () => palmLayer,
    isMarked: (index) => index === markedIndex,

    showPalms({ packed, ...look }) {
      palmLayer.remove();
      palmLayer = addPalmLayer(map, unpackPalms(packed), look);
      pinMarkedPalm();
    },
    movePalms(moves) {
      palmLayer.move(moves);
      pinMarkedPalm();
    },
    markPalm(index) {
      markedIndex = index;
      pinMarkedPalm();
    },

    liftPalm(palm) {
      palmLayer.lift(palm.index);
      pin.show(palm, 'held');
    },
    carryPalm: (palm) => pin.show(palm, 'held'),
    returnPalm() {
      palmLayer.putDown();
      pinMarkedPalm();
    },
  };
}

import { withCornerAt } from '../../../../domain/geometry/rings.js';
import { MAX_CORNERS } from '../../../../domain/limits.js';
import { record, redo, startHistory, undo } from './history.js';
import { withGrid, withPalmAt, withRings } from './plan.js';

const stepFor = ({ rings, grid, isRedrawn }) =>
  grid || (rings[0].length > 0 && !isRedrawn) ? 'palms' : 'boundary';

export const startEditor = ({ plan, spacingText }) => ({
  history: startHistory(plan),
  step: stepFor(plan),
  spacingText,
  refusal: null,
  markedIndex: null,
});

function edit(state, plan, rest) {
  const history = record(state.history, plan);
  return { ...state, history, refusal: null, markedIndex: null, ...rest };
}

/** Undo and redo turn to the step where their effect can be seen. */
function travel(state, history) {
  const [from, to] = [state.history.present, history.present];
  const movesOnly = from.rings === to.rings && from.grid === to.grid;
  if (from === to) return state;
  if (movesOnly) return { ...state, history, refusal: null, step: 'palms' };
  return { ...state, history, refusal: null, step: stepFor(to), markedIndex: null };
}

const placeCorner = (state, plan, { corner, position }) =>
  edit(state, withRings(plan, withCornerAt(plan.rings, corner, position)));

const ACTIONS = {
  addCorner(state, plan, { position }) {
    if (plan.rings.flat().length >= MAX_CORNERS) {
      return { ...state, refusal: { code: 'too-many-corners' } };
    }
    return placeCorner(state, plan, { corner: { ring: 0, index: plan.rings[0].length }, position });
  },
  moveCorner: placeCorner,
  layGrid: (state, plan, { grid }) => edit(state, withGrid(plan, grid), { step: 'palms' }),
  movePalm: (state, plan, { palm, index, position }) =>
    edit(state, withPalmAt(plan, palm, position), { markedIndex: index }),
  startOver: (state, _, { plan }) => edit(state, plan, { step: stepFor(plan) }),
  undo: (state) => travel(state, undo(state.history)),
  redo: (state) => travel(state, redo(state.history)),

  typeSpacing: (state, _, { text }) => ({ ...state, spacingText: text, refusal: null }),
  chooseStep: (state, _, { step }) => ({ ...state, step, refusal: null, markedIndex: null }),
  markPalm: (state, _, { index }) => ({ ...state, markedIndex: index, refusal: null }),
  refuse: (state, _, { refusal }) => ({ ...state, refusal }),
};

export const reduceEditor = (state, action) =>
  ACTIONS[action.type](state, state.history.present, action);

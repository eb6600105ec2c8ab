import { Refusal } from '../../../../domain/refusal.js';
import { catchUp } from './catchUp.js';
import { EDITS } from './edits.js';
import { record, redo, startHistory, undo } from './history.js';

/** What any edit or change of step lets go of. */
const AT_REST = { refusal: null, chosenIds: [], corner: null, carried: null };

export const startEditor = ({ plan, spacingText }) => ({
  ...AT_REST,
  history: startHistory(plan),
  step: plan.step,
  spacingText,
  /** 'add' while taps add palms, or 'spacing' while a grid's spacing is being changed. */
  mode: null,
  /** The grid being fitted and the place that it turns about: `{ id, position }`. */
  pivot: null,
});

function edit(state, action, site) {
  try {
    const present = { ...catchUp(state.history.present, site), step: state.step };
    const { plan, ...rest } = EDITS[action.type](present, action, site);
    return { ...state, ...AT_REST, history: record(state.history, plan), step: plan.step, ...rest };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { ...state, carried: null, refusal: error };
  }
}

/** Undo and redo turn to the step where their effect can be seen. */
function travel(state, history, { step }) {
  if (history === state.history) return state;
  return {
    ...state,
    ...AT_REST,
    history,
    mode: null,
    step: history.present.sketch ? history.present.step : step,
  };
}

const ACTIONS = {
  undo: (state) => travel(state, undo(state.history), state.history.present),
  redo: (state) => travel(state, redo(state.history), redo(state.history).present),
  chooseStep(state, { step }) {
    const { flaw } = state.history.present;
    if (flaw && step !== 'boundary') return { ...state, refusal: flaw };
    return { ...state, ...AT_REST, step, mode: null };
  },
  /** Sets what is chosen, typed or carried. None of that is part of the plan. */
  choose: (state, { choice }) => ({ ...state, refusal: null, ...choice }),
};

/** The spacing field also serves blocks, whose figure must not be offered for the whole farm. */
function withFarmSpacing(state, { farm }) {
  const { spacingM } = state.history.present.grids.find(({ area }) => !area) ?? farm;
  return spacingM ? { ...state, spacingText: String(spacingM) } : state;
}

/** An action carries the `site`, `{ farm, grove }`, as it is at that moment. */
export function reduceEditor(state, { site, ...action }) {
  const next =
    action.type in EDITS ? edit(state, action, site) : ACTIONS[action.type](state, action);
  return next.step === 'boundary' && state.step !== 'boundary' ? withFarmSpacing(next, site) : next;
}

import { useEffect, useMemo, useReducer } from 'react';

import { contains } from '../../../../domain/geometry/measure.js';
import { checkOutline } from '../../../../domain/geometry/outline.js';
import { toPolygon } from '../../../../domain/geometry/rings.js';
import { parseNumber } from '../../../../domain/numbers.js';
import { Refusal } from '../../../../domain/refusal.js';
import { useUser } from '../../../hooks/useUser.js';
import { draftNameOf, fromDraft, toDraft, USUAL_SPACING_M } from './draft.js';
import { layGrid, onGrove, planOf } from './plan.js';
import { reduceEditor, startEditor } from './reducer.js';
import { useShownPalms } from './useShownPalms.js';

/** The editor's state for one farm, resumed from its draft, and all that the user can do to it. */
export function useEditor(farm, grove) {
  const { store } = useUser();
  const draftName = draftNameOf(farm.id);
  const [state, dispatch] = useReducer(reduceEditor, draftName, (name) =>
    startEditor(fromDraft(store.getState().drafts[name], farm, grove)),
  );
  const { history, spacingText, refusal, markedIndex } = state;
  const plan = useMemo(() => onGrove(history.present, grove), [history.present, grove]);
  const shown = useShownPalms(plan, grove);

  useEffect(() => {
    store
      .saveDraft(draftName, toDraft(history.present, spacingText))
      .catch(() => dispatch({ type: 'refuse', refusal: { code: 'draft-not-kept' } }));
  }, [store, draftName, history.present, spacingText]);

  function attempt(makeAction) {
    try {
      dispatch(makeAction());
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      dispatch({ type: 'refuse', refusal: error });
    }
  }

  function dropPalm({ index, position }) {
    const isInside = contains(toPolygon(plan.rings), position);
    if (isInside) dispatch({ type: 'movePalm', palm: shown.palms[index], index, position });
    else dispatch({ type: 'refuse', refusal: { code: 'dropped-outside' } });
    return isInside;
  }

  return {
    plan,
    shown,
    step: shown.palms.length > 0 ? state.step : 'boundary',
    spacingM: plan.grid?.spacingM ?? farm.spacingM ?? USUAL_SPACING_M,
    spacingText,
    refusal,
    markedIndex,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,

    addCorner: (position) => dispatch({ type: 'addCorner', position }),
    dropCorner: (drop) => dispatch({ type: 'moveCorner', ...drop }),
    typeSpacing: (text) => dispatch({ type: 'typeSpacing', text }),
    generate: () =>
      attempt(() => ({ type: 'layGrid', grid: layGrid(plan, grove, parseNumber(spacingText)) })),
    chooseStep: (step) =>
      attempt(() => {
        if (step === 'palms') checkOutline(toPolygon(plan.rings));
        return { type: 'chooseStep', step };
      }),
    markPalm: (index) => dispatch({ type: 'markPalm', index }),
    dropPalm,
    startOver: () => dispatch({ type: 'startOver', plan: planOf(farm) }),
    undo: () => dispatch({ type: 'undo' }),
    redo: () => dispatch({ type: 'redo' }),
  };
}

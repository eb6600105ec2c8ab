import { useEffect, useMemo, useReducer } from 'react';

import { useUser } from '../../../hooks/useUser.js';
import { catchUp } from './catchUp.js';
import { draftNameOf, fromDraft, toDraft } from './draft.js';
import { reduceEditor, startEditor } from './reducer.js';
import { rosterOf } from './roster.js';
import { showPlan } from './shown.js';
import { sightOf } from './sight.js';

/** The editor's state for one farm, resumed from its draft, with `act` and `choose` to change it. */
export function useEditor(farm, grove) {
  const { store } = useUser();
  const site = useMemo(() => ({ farm, grove }), [farm, grove]);
  const draftName = draftNameOf(farm.id);
  const [state, dispatch] = useReducer(reduceEditor, draftName, (name) =>
    startEditor(fromDraft(store.getState().drafts[name], site)),
  );
  const { history, spacingText, step, pivot, chosenIds } = state;

  const plan = useMemo(() => catchUp(history.present, site), [history.present, site]);
  const roster = useMemo(() => rosterOf(grove, plan.grids), [grove, plan.grids]);
  const shown = useMemo(() => showPlan(plan, grove, roster), [plan, grove, roster]);
  const sight = useMemo(
    () => sightOf(plan, shown, { step, pivot, chosenIds }, farm),
    [plan, shown, step, pivot, chosenIds, farm],
  );

  useEffect(() => {
    store
      .saveDraft(draftName, toDraft(history.present, spacingText))
      .catch(() => dispatch({ type: 'choose', choice: { refusal: { code: 'draft-not-kept' } } }));
  }, [store, draftName, history.present, spacingText]);

  return {
    ...state,
    ...site,
    ...sight,
    plan,
    shown,
    act: (type, detail) => dispatch({ type, site, ...detail }),
    choose: (choice) => dispatch({ type: 'choose', choice }),
  };
}

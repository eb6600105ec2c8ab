import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { showToast } from '../../../components/toast.js';
import { useAction } from '../../../hooks/useAction.js';
import { useServices } from '../../../hooks/useServices.js';
import { useFarm, useGrove, useUser } from '../../../hooks/useUser.js';
import { useWords } from '../../../hooks/useWords.js';
import { draftNameOf } from './draft.js';
import { planChanges } from './planChanges.js';

/**
 * The `farm` and `grove` to edit, and the action that saves a plan on them. They hold still once a
 * save starts, or the editor would redraw every palm on its way out.
 */
export function useSavePlan(farmId) {
  const { t } = useWords();
  const { newId } = useServices();
  const { store } = useUser();
  const navigation = useNavigation();
  const site = { farm: useFarm(farmId), grove: useGrove(farmId) };
  const [heldSite, holdSite] = useState(null);

  async function save(plan, count) {
    holdSite(site);
    const places = await import('../../../../domain/places.js');
    await store.write(planChanges(plan, { ...site, newId, places }));
    await store.saveDraft(draftNameOf(farmId), null);
    navigation.popTo('FarmHome', { farmId });
    showToast(count > 0 ? t('map.savedPalms', { count }) : t('map.savedChanges'));
  }

  const saving = useAction(save, { final: true });
  return { ...(heldSite && !saving.error ? heldSite : site), saving };
}

import { useNavigation } from '@react-navigation/native';

import { showToast } from '../../../components/toast.js';
import { useAction } from '../../../hooks/useAction.js';
import { useServices } from '../../../hooks/useServices.js';
import { useUser } from '../../../hooks/useUser.js';
import { useWords } from '../../../hooks/useWords.js';
import { draftNameOf } from './draft.js';
import { planChanges } from './planChanges.js';

export function useSavePlan(farm, plan) {
  const { t } = useWords();
  const { newId } = useServices();
  const { store } = useUser();
  const navigation = useNavigation();

  async function save() {
    const places = await import('../../../../domain/places.js');
    await store.write(planChanges(plan, { farm, plantingId: newId(), places }));
    await store.saveDraft(draftNameOf(farm.id), null);
    navigation.popTo('FarmHome', { farmId: farm.id });
    showToast(
      plan.grid ? t('map.savedPalms', { count: plan.grid.palms.length }) : t('map.savedChanges'),
    );
  }

  return useAction(save, { once: true });
}

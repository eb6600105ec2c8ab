import { WORK_TYPES } from '../../../domain/records/workEntries.js';
import { useAccount } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

const ICONS = new Map(
  Object.entries({
    watering: 'water',
    fertilising: 'leaf',
    weevilInspection: 'bug',
    pestTreatment: 'shield-checkmark',
    weeding: 'brush',
    pruning: 'cut',
    baseTrimming: 'cut',
    manuring: 'layers',
    spineRemoval: 'cut',
    pollenCollection: 'flower-outline',
    pollination: 'flower',
    thinning: 'git-branch',
    bunchTying: 'link',
    bagging: 'bag',
    rutabPicking: 'hand-left',
    harvest: 'basket',
    packing: 'cube',
    offshootSeparation: 'palm',
    planting: 'palm',
  }),
);

export function useWorkWords() {
  const { t } = useWords();
  const { uid } = useAccount();
  return {
    workIcon: (type) => ICONS.get(type) ?? 'hammer',
    workLabel: (type) => (WORK_TYPES.includes(type) ? t(`work.types.${type}`) : type),
    // Staff always have a name, given by the owner who invited them.
    authorOf: ({ byUserId, byName }) =>
      byUserId === uid ? t('common.you') : (byName ?? t('account.roles.owner')),
  };
}

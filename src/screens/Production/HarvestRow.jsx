import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { deleteHarvest } from '../../../domain/changes/harvestChanges.js';
import RecordRow from '../../components/RecordRow';
import { useGrove, useMayMake } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { usePalmWords } from '../Palms/usePalmWords.js';
import { useWorkWords } from '../Work/useWorkWords.js';
import { useHarvestWords } from './useHarvestWords.js';

/** Opens its editor for those who may change it. */
export default memo(function HarvestRow({ farmId, harvest }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { kgLabel, gradeLabel } = useHarvestWords();
  const { palmsLabel } = usePalmWords();
  const { authorOf } = useWorkWords();
  const grove = useGrove(farmId);
  const mayChange = useMayMake(deleteHarvest(farmId, harvest));

  const { id, palmId, sharedBy } = harvest;
  const palms = sharedBy
    ? t('production.shareOf', { count: sharedBy })
    : palmsLabel(grove, harvest.palms);
  const open = () => navigation.navigate('HarvestEditor', { farmId, id, palmId });
  return (
    <RecordRow
      recordId={id}
      icon="basket"
      tone={harvest.grade === 'reject' ? 'neutral' : 'brand'}
      title={format.facts(kgLabel(harvest.kg), gradeLabel(harvest.grade))}
      details={[format.facts(format.shortDay(harvest.date), palms, authorOf(harvest))]}
      onPress={mayChange ? open : undefined}
    />
  );
});

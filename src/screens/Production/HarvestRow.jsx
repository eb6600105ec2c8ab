import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { deleteHarvest } from '../../../domain/changes/harvestChanges.js';
import RecordRow from '../../components/RecordRow';
import { useMayMake } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { usePalmsLabel } from '../Palms/usePalmsLabel.js';
import { useWorkWords } from '../Work/useWorkWords.js';
import { useHarvestWords } from './useHarvestWords.js';

/** Opens its editor for those who may change it: with a `palmId`, for that palm only. */
export default memo(function HarvestRow({ farmId, harvest, palmId }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { kgLabel, gradeLabel } = useHarvestWords();
  const { authorOf } = useWorkWords();
  const palmsLabel = usePalmsLabel(farmId);
  const mayChange = useMayMake(deleteHarvest(farmId, harvest));

  const { id, palms, sharedBy } = harvest;
  const source = sharedBy ? t('production.shareOf', { count: sharedBy }) : palmsLabel(palms);
  const open = () =>
    navigation.navigate('HarvestEditor', { farmId, id, palmId: palmId ?? harvest.palmId });
  return (
    <RecordRow
      recordId={id}
      icon="basket"
      tone={harvest.grade === 'reject' ? 'neutral' : 'brand'}
      title={format.facts(kgLabel(harvest.kg), gradeLabel(harvest.grade))}
      details={[source, format.facts(format.shortDay(harvest.date), authorOf(harvest))]}
      onPress={mayChange ? open : undefined}
    />
  );
});

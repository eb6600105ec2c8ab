import { useMemo, useState } from 'react';
import { harvestsOfPalm } from '../../../domain/production/harvests.js';
import { newestFirst } from '../../../domain/records/sharedRecord.js';
import Button from '../../components/Button';
import RowsCard from '../../components/RowsCard';
import Section from '../../components/Section';
import SectionAdd from '../../components/SectionAdd';
import { useSteadyNavigation } from '../../hooks/useSteadyNavigation.js';
import { useWords } from '../../hooks/useWords.js';
import HarvestRow from './HarvestRow';
import PalmYields from './PalmYields';
import { useHarvests } from './useHarvests.js';

const LATEST = 4;

export default function PalmHarvests({ farmId, palm }) {
  const { t } = useWords();
  const navigation = useSteadyNavigation();
  const all = useHarvests(farmId);
  const shares = useMemo(() => newestFirst(harvestsOfPalm(all, palm.id)), [all, palm.id]);
  const [most, setMost] = useState(LATEST);

  const log = () => navigation.navigate('HarvestEditor', { farmId, palmId: palm.id });
  return (
    <Section
      title={t('production.harvests')}
      action={!palm.removed && <SectionAdd label={t('production.log')} onPress={log} />}
    >
      {shares.length > 1 && <PalmYields shares={shares} />}
      <RowsCard empty={t('production.noneOnPalm')}>
        {shares.slice(0, most).map((share) => (
          <HarvestRow key={share.id} farmId={farmId} harvest={share} palmId={palm.id} />
        ))}
        {shares.length > most && (
          <Button
            kind="plain"
            label={t('common.seeAll', { count: shares.length })}
            onPress={() => setMost(Infinity)}
          />
        )}
      </RowsCard>
    </Section>
  );
}

import { lastLogged } from '../../../domain/production/harvests.js';
import Card from '../../components/Card';
import Section from '../../components/Section';
import { useWords } from '../../hooks/useWords.js';
import HarvestRow from './HarvestRow';
import { useHarvests } from './useHarvests.js';

export default function LastLogged({ farmId }) {
  const { t } = useWords();
  const harvest = lastLogged(useHarvests(farmId));
  return (
    <Section title={t('production.lastLogged')}>
      <Card flush>
        <HarvestRow farmId={farmId} harvest={harvest} />
      </Card>
    </Section>
  );
}

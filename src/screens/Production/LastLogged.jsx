import Card from '../../components/Card';
import Section from '../../components/Section';
import { useSelector } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import HarvestRow from './HarvestRow';
import { selectLastLogged } from './useHarvests.js';

export default function LastLogged({ farmId }) {
  const { t } = useWords();
  const harvest = useSelector(selectLastLogged, farmId);
  if (!harvest) return null;
  return (
    <Section title={t('production.lastLogged')}>
      <Card flush>
        <HarvestRow farmId={farmId} harvest={harvest} />
      </Card>
    </Section>
  );
}

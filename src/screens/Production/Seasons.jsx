import { useDeferredValue, useState } from 'react';
import { lastLogged } from '../../../domain/production/harvests.js';
import { seasonsOf } from '../../../domain/production/seasons.js';
import Card from '../../components/Card';
import Page from '../../components/Page';
import Section from '../../components/Section';
import { useWords } from '../../hooks/useWords.js';
import HarvestRow from './HarvestRow';
import NoHarvests from './NoHarvests';
import SeasonChart from './SeasonChart';
import SeasonShares from './SeasonShares';
import { useHarvests } from './useHarvests.js';

export default function Seasons({ farmId, header }) {
  const { t } = useWords();
  const harvests = useHarvests(farmId);
  // A saved harvest shows first, and the sums follow a moment later.
  const seasons = seasonsOf(useDeferredValue(harvests));
  const [year, setYear] = useState();
  const chosen = seasons.find((season) => season.year === year) ?? seasons.at(-1);
  return (
    <Page>
      {header}
      {chosen && harvests.length > 0 ? (
        <>
          <SeasonChart seasons={seasons} chosen={chosen} onChoose={setYear} />
          <Section title={t('production.lastLogged')}>
            <Card flush>
              <HarvestRow farmId={farmId} harvest={lastLogged(harvests)} />
            </Card>
          </Section>
          <SeasonShares farmId={farmId} season={chosen} />
        </>
      ) : (
        <NoHarvests />
      )}
    </Page>
  );
}

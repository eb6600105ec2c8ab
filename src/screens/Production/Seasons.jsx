import { useDeferredValue, useState } from 'react';
import { seasonsOf } from '../../../domain/production/seasons.js';
import BelowTheFold from '../../components/BelowTheFold';
import Page from '../../components/Page';
import LastLogged from './LastLogged';
import NoHarvests from './NoHarvests';
import SeasonChart from './SeasonChart';
import SeasonShares from './SeasonShares';
import { useHarvests } from './useHarvests.js';

export default function Seasons({ farmId, header }) {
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
          <LastLogged farmId={farmId} />
          <BelowTheFold>
            <SeasonShares farmId={farmId} season={chosen} />
          </BelowTheFold>
        </>
      ) : (
        <NoHarvests />
      )}
    </Page>
  );
}

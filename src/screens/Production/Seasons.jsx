import { useState } from 'react';
import BelowTheFold from '../../components/BelowTheFold';
import Page from '../../components/Page';
import LastLogged from './LastLogged';
import NoHarvests from './NoHarvests';
import SeasonChart from './SeasonChart';
import SeasonShares from './SeasonShares';
import { useSeasons } from './useHarvests.js';

export default function Seasons({ farmId, header }) {
  const seasons = useSeasons(farmId);
  const [year, setYear] = useState();
  const chosen = seasons.find((season) => season.year === year) ?? seasons.at(-1);
  return (
    <Page>
      {header}
      {chosen ? (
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

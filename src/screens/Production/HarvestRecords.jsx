import { useState } from 'react';
import { memoize } from '../../../domain/memoize.js';
import { yearOf } from '../../../domain/periods.js';
import { seasonsOf } from '../../../domain/production/seasons.js';
import { newestFirst } from '../../../domain/records/sharedRecord.js';
import Card from '../../components/Card';
import Chips from '../../components/Chips';
import List from '../../components/List';
import { useSelector } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import HarvestRow from './HarvestRow';
import NoHarvests from './NoHarvests';
import { harvestKey, selectLastLogged, useHarvests } from './useHarvests.js';

const inOrder = memoize(newestFirst);

export default function HarvestRecords({ farmId, header }) {
  const { t } = useWords();
  const all = useHarvests(farmId);
  const [filter, setFilter] = useState();
  const seasons = seasonsOf(all);
  const last = useSelector(selectLastLogged, farmId);
  const setYear = (year) => setFilter({ year, since: last.loggedAt });
  const hidesNewHarvest = last?.loggedAt > filter?.since && yearOf(last.date) !== filter.year;
  const chosen = seasons.find(({ year }) => year === filter?.year && !hidesNewHarvest);

  const years = seasons.map((season) => ({ value: season.year, label: String(season.year) }));
  const options = [{ label: t('common.periods.allTime') }, ...years.reverse()];
  const filters = (
    <>
      {header}
      {seasons.length > 1 && (
        <Chips
          label={t('production.year')}
          options={options}
          value={chosen?.year}
          onChange={setYear}
        />
      )}
    </>
  );
  return (
    <List
      items={inOrder(chosen?.harvests ?? all)}
      header={filters}
      keyExtractor={harvestKey}
      renderItem={(harvest) => (
        <Card flush>
          <HarvestRow farmId={farmId} harvest={harvest} />
        </Card>
      )}
      empty={<NoHarvests />}
    />
  );
}

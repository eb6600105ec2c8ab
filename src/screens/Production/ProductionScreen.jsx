import { useState } from 'react';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import Segments from '../../components/Segments';
import { useFarm, useIsOwner } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import Sales from '../Finance/Sales';
import SyncBadge from '../Sync/SyncBadge';
import Forecast from './Forecast';
import HarvestRecords from './HarvestRecords';
import Seasons from './Seasons';

const STAFF_PAGES = { seasons: Seasons, forecast: Forecast, records: HarvestRecords };
const OWNER_PAGES = { ...STAFF_PAGES, sales: Sales };

export default function ProductionScreen({ navigation, route }) {
  const { t } = useWords();
  const { farmId } = route.params;
  const { currency } = useFarm(farmId);
  const pages = useIsOwner() ? OWNER_PAGES : STAFF_PAGES;
  const [page, setPage] = useState('seasons');

  const add = (label, editor) => (
    <Button
      icon="add-circle"
      label={label}
      onPress={() => navigation.navigate(editor, { farmId })}
    />
  );
  const footer =
    page === 'sales'
      ? currency && add(t('finance.addSale'), 'SaleEditor')
      : add(t('production.log'), 'HarvestEditor');
  const options = Object.keys(pages).map((value) => ({
    value,
    label: t(`production.pages.${value}`),
  }));
  const Shown = pages[page];
  return (
    <Screen bare title={t('production.title')} actions={<SyncBadge />} footer={footer}>
      <Shown
        farmId={farmId}
        header={
          <Segments
            label={t('production.title')}
            options={options}
            value={page}
            onChange={setPage}
          />
        }
      />
    </Screen>
  );
}

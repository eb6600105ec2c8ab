import { useState } from 'react';
import Screen from '../../components/Screen';
import Segments from '../../components/Segments';
import { useSelector } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { selectPeople } from '../../store/teamSelectors.js';
import Payroll from '../Pay/Payroll';
import SyncBadge from '../Sync/SyncBadge';
import DocumentRegister from './DocumentRegister';
import PeopleList from './PeopleList';

const PAGES = { people: PeopleList, pay: Payroll, documents: DocumentRegister };

/** The owner's whole team. Someone added here starts on the farm that it was opened from. */
export default function TeamScreen({ route }) {
  const { t } = useWords();
  const people = useSelector(selectPeople);
  const [page, setPage] = useState(route.params.month ? 'pay' : 'people');

  const options = Object.keys(PAGES).map((value) => ({ value, label: t(`team.pages.${value}`) }));
  const Shown = PAGES[page];
  return (
    <Screen bare title={t('team.title')} actions={<SyncBadge />}>
      <Shown
        people={people}
        farmId={route.params.farmId}
        openOn={route.params.month}
        header={
          <Segments label={t('team.title')} options={options} value={page} onChange={setPage} />
        }
      />
    </Screen>
  );
}

import { useState } from 'react';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import Segments from '../../components/Segments';
import { useWords } from '../../hooks/useWords.js';
import RegionalCalendar from './RegionalCalendar';
import TraditionalCalendar from './TraditionalCalendar';

const PAGES = ['traditional', 'regional'];

export default function CalendarScreen({ navigation, route }) {
  const { t } = useWords();
  const { farmId } = route.params;
  const [page, setPage] = useState('traditional');
  const wholeYear = (
    <Button
      icon="calendar"
      label={t('calendar.wholeYear')}
      onPress={() => navigation.navigate('CalendarYear', { farmId })}
    />
  );
  return (
    <Screen title={t('calendar.title')} footer={page === 'traditional' && wholeYear}>
      <Segments
        label={t('calendar.title')}
        options={PAGES.map((value) => ({ value, label: t(`calendar.pages.${value}`) }))}
        value={page}
        onChange={setPage}
      />
      {page === 'traditional' ? <TraditionalCalendar /> : <RegionalCalendar farmId={farmId} />}
    </Screen>
  );
}

import { useState } from 'react';
import { CALENDAR_REGIONS, regionalMonth } from '../../../domain/calendars/regional.js';
import { monthNumberOf, monthOf } from '../../../domain/periods.js';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import MonthStepper from '../../components/MonthStepper';
import PickerField from '../../components/PickerField';
import Section from '../../components/Section';
import { useToday } from '../../hooks/useToday.js';
import { useFarm } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import Jobs from './Jobs';

export default function RegionalCalendar({ farmId }) {
  const { t, format } = useWords();
  const farm = useFarm(farmId);
  const hasOwn = CALENDAR_REGIONS.includes(farm.region);
  const [region, setRegion] = useState(hasOwn ? farm.region : CALENDAR_REGIONS[0]);
  const [month, setMonth] = useState(monthOf(useToday()));

  // That a month has nothing official is worth saying; any other empty group is not.
  const groups = Object.entries(regionalMonth(region, monthNumberOf(month))).filter(
    ([standing, jobs]) => jobs.length > 0 || standing === 'official',
  );
  return (
    <>
      <Banner tone="info" message={!hasOwn && t('calendar.noOwnRegion')} />
      <PickerField
        label={t('calendar.country')}
        options={CALENDAR_REGIONS.map((value) => ({ value, label: t(`farms.regions.${value}`) }))}
        value={region}
        onChange={setRegion}
      />
      <MonthStepper
        title={format.monthName(monthNumberOf(month))}
        value={month}
        onChange={setMonth}
      />
      {groups.map(([standing, jobs]) => (
        <Section key={standing} title={t(`calendar.standings.${standing}`)}>
          {jobs.length > 0 && (
            <AppText variant="caption">{t(`calendar.standingNotes.${standing}`)}</AppText>
          )}
          <Jobs jobs={jobs} empty={t('calendar.nothingOfficial')} />
        </Section>
      ))}
    </>
  );
}

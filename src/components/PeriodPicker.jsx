import { useState } from 'react';
import { ALL_TIME, monthOf, wholeMonth, wholeYear, yearOf } from '../../domain/periods.js';
import { useToday } from '../hooks/useToday.js';
import { useWords } from '../hooks/useWords.js';
import Chips from './Chips';
import DateField from './DateField';
import Pair from './Pair';

/** Chooses `{ from, to }`: a usual period, or any two days. Moving one end past the other takes it along. */
export default function PeriodPicker({ value, onChange, allTime }) {
  const { t } = useWords();
  const today = useToday();
  const [choosingDays, setChoosingDays] = useState(false);
  const usual = {
    ...(allTime && { allTime: ALL_TIME }),
    thisYear: wholeYear(yearOf(today)),
    thisMonth: wholeMonth(monthOf(today)),
    lastYear: wholeYear(yearOf(today) - 1),
  };
  const names = Object.keys(usual);
  const isValue = (name) => usual[name].from === value.from && usual[name].to === value.to;
  const chosen = (!choosingDays && names.find(isValue)) || 'custom';

  function choose(name) {
    setChoosingDays(name === 'custom');
    onChange(usual[name] ?? (value === ALL_TIME ? usual.thisYear : value));
  }
  const setFrom = (from) => onChange({ from, to: from > value.to ? from : value.to });
  const setTo = (to) => onChange({ from: to < value.from ? to : value.from, to });

  const options = [...names, 'custom'].map((name) => ({
    value: name,
    label: t(`common.periods.${name}`),
  }));
  return (
    <>
      <Chips label={t('common.period')} options={options} value={chosen} onChange={choose} />
      {chosen === 'custom' && (
        <Pair>
          <DateField label={t('common.from')} value={value.from} onChange={setFrom} />
          <DateField label={t('common.to')} value={value.to} onChange={setTo} />
        </Pair>
      )}
    </>
  );
}

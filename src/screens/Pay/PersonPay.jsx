import { useState } from 'react';
import { toMinor } from '../../../domain/money.js';
import { monthOf } from '../../../domain/periods.js';
import { PAY_KINDS } from '../../../domain/records/members.js';
import { statementsOf } from '../../../domain/team/payroll.js';
import MonthStepper from '../../components/MonthStepper';
import RecordRow from '../../components/RecordRow';
import RowAmount from '../../components/RowAmount';
import RowsCard from '../../components/RowsCard';
import Section from '../../components/Section';
import SectionAdd from '../../components/SectionAdd';
import { useToday } from '../../hooks/useToday.js';
import { useWords } from '../../hooks/useWords.js';
import { PAY_ICONS } from './kinds.js';
import Statement from './Statement';

export default function PersonPay({ person: { payItems }, firstMonth, onEdit }) {
  const { t, format } = useWords();
  const today = useToday();
  const [month, setMonth] = useState(firstMonth ?? monthOf(today));
  const items = PAY_KINDS.flatMap((kind) =>
    payItems.filter((item) => item.kind === kind && item.month === month),
  );

  const opener = (id) => onEdit && (() => onEdit('PayEditor', { month, id }));
  return (
    <Section
      title={t('team.pages.pay')}
      action={onEdit && <SectionAdd label={t('pay.add')} onPress={opener()} />}
    >
      <MonthStepper value={month} onChange={setMonth} />
      {statementsOf(payItems, month).map((statement) => (
        <Statement key={statement.currency} statement={statement} />
      ))}
      <RowsCard empty={t('pay.none')}>
        {items.map(({ id, kind, note, amount, currency }) => (
          <RecordRow
            key={id}
            recordId={id}
            icon={PAY_ICONS[kind]}
            title={t(`pay.lines.${kind}`)}
            details={[note]}
            end={<RowAmount>{format.money(toMinor(amount, currency), currency)}</RowAmount>}
            onPress={opener(id)}
          />
        ))}
      </RowsCard>
    </Section>
  );
}

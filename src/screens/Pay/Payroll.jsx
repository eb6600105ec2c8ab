import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { postSalaries } from '../../../domain/changes/teamChanges.js';
import { monthOf } from '../../../domain/periods.js';
import { awaitsSalary, statementsOf, totalByCurrency } from '../../../domain/team/payroll.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Figures from '../../components/Figures';
import List from '../../components/List';
import ListRow from '../../components/ListRow';
import MonthStepper from '../../components/MonthStepper';
import { useAction } from '../../hooks/useAction.js';
import { useToday } from '../../hooks/useToday.js';
import { useUndoable } from '../../hooks/useUndoable.js';
import { useWords } from '../../hooks/useWords.js';
import { ROLE_ICONS } from '../Team/roles.js';

export default function Payroll({ people, header, openOn }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { writeHeld } = useUndoable();
  const today = useToday();
  const [month, setMonth] = useState(openOn ?? monthOf(today));

  const rows = people
    .map((person) => ({ ...person, statements: statementsOf(person.payItems, month) }))
    .filter(({ member, statements }) => !member.archived || statements.length > 0);
  const count = people.filter((person) => awaitsSalary(person, month)).length;
  const posting = useAction(() =>
    writeHeld(postSalaries(people, month), t('pay.posted', { month: format.month(month) })),
  );

  const summary = (
    <>
      {header}
      <MonthStepper value={month} onChange={setMonth} />
      {totalByCurrency(rows.flatMap((row) => row.statements)).map((total) => (
        <Card key={total.currency}>
          <Figures
            figures={['cost', 'toPay'].map((name) => ({
              label: t(`pay.lines.${name}`),
              value: format.money(total[name], total.currency),
            }))}
          />
        </Card>
      ))}
      <Banner message={posting.problem} />
      {count > 0 && (
        <Button
          icon="cash"
          label={t('pay.post', { count })}
          busy={posting.busy}
          onPress={posting.run}
        />
      )}
    </>
  );
  const renderPerson = (person) => (
    <Card flush>
      <ListRow
        icon={ROLE_ICONS[person.member.role]}
        title={person.member.name}
        details={[
          ...person.statements.map(({ toPay, currency }) =>
            t('pay.owed', { amount: format.money(toPay, currency) }),
          ),
          awaitsSalary(person, month)
            ? t('pay.notPosted')
            : person.statements.length === 0 && t('pay.none'),
        ]}
        onPress={() => navigation.navigate('Person', { memberId: person.id, month })}
      />
    </Card>
  );
  return (
    <List
      items={rows}
      header={summary}
      renderItem={renderPerson}
      empty={
        <EmptyState icon="cash" title={t('team.emptyTitle')} message={t('pay.emptyMessage')} />
      }
    />
  );
}

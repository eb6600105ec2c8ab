import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { timelineOf } from '../../../domain/finance/timeline.js';
import AppText from '../../components/AppText';
import BarChart from '../../components/BarChart';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Ledger from '../../components/Ledger';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Sheet from '../../components/Sheet';
import { COLOR, SPACE, TONE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';

const SERIES = [
  { name: 'income', color: COLOR.frond, valueIn: ({ income }) => income },
  { name: 'costs', color: COLOR.amber, valueIn: ({ income, net }) => income - net },
];

const ROOM_FOR_WHOLE_YEARS = 8;

/** Income beside costs. Twelve columns are too narrow to tap, so a tap lists them all. */
export default function MonthlyChart({ entries, scope, currency }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const [listing, setListing] = useState(false);
  const { unit, steps } = useMemo(() => timelineOf(entries, scope.period), [entries, scope]);

  const yearLabel = (year) => (steps.length > ROOM_FOR_WHOLE_YEARS ? year.slice(2) : year);
  const columns = steps.map(({ name, profit }) => ({
    key: name,
    label: unit === 'month' ? String(Number(name.slice(5))) : yearLabel(name),
    bars: SERIES.map(({ color, valueIn }) => ({ color, value: valueIn(profit) })),
  }));
  const most = Math.max(...columns.flatMap(({ bars }) => bars.map((bar) => bar.value)));

  const lineOf = ({ name, period, profit }) => ({
    label: unit === 'month' ? format.month(name) : name,
    value: format.money(profit.net, currency),
    color: profit.net < 0 ? TONE.bad.ink : undefined,
    onPress() {
      setListing(false);
      navigation.navigate('Entries', { scope: { ...scope, period }, currency, figure: 'net' });
    },
  });

  const title = t(`finance.chart.${unit}`);
  return (
    <Section title={title}>
      <Card label={title} onPress={() => setListing(true)} style={styles.card}>
        <AppText variant="caption">{format.money(most, currency)}</AppText>
        <BarChart label={title} columns={columns} />
        <Row style={styles.legend}>
          {SERIES.map(({ name, color }) => (
            <Row key={name} gap={SPACE.xs}>
              <Icon name="square" size={14} color={color} />
              <AppText variant="caption">{t(`finance.chart.${name}`)}</AppText>
            </Row>
          ))}
          <Icon name="chevron-forward" size={18} color={COLOR.quiet} />
        </Row>
      </Card>
      {listing && (
        <Sheet title={title} subtitle={t('finance.figures.net')} onClose={() => setListing(false)}>
          <Ledger lines={steps.map(lineOf)} />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  legend: { justifyContent: 'space-between', marginTop: SPACE.xs },
});

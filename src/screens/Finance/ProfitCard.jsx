import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Ledger from '../../components/Ledger';
import { TONE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';

/** How a net profit is reached. Each line opens the entries of the `scope` that are behind it. */
export default function ProfitCard({ title, detail, profit, currency, scope }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const line = (figure) => ({
    label: t(`finance.figures.${figure}`),
    value: format.money(profit[figure], currency),
    onPress: () => navigation.navigate('Entries', { scope, currency, figure }),
  });
  const total = (figure) => ({
    ...line(figure),
    total: true,
    color: TONE[profit[figure] < 0 ? 'bad' : 'good'].ink,
  });
  const lines = [...['income', 'expenses', 'payroll'].map(line), total('net')];
  if (profit.assets > 0) lines.push({ ...line('assets'), ruled: true }, line('afterAssets'));
  return (
    <Card>
      <View>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {detail && <AppText variant="detail">{detail}</AppText>}
      </View>
      <Ledger lines={lines} />
    </Card>
  );
}

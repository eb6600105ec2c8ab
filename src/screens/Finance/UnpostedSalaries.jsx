import { useNavigation } from '@react-navigation/native';
import { unpostedMonths } from '../../../domain/finance/unposted.js';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useWords } from '../../hooks/useWords.js';
import { useBooks } from './useBooks.js';

/** Names the months whose salaries a report lacks, and opens the payroll of the first. */
export default function UnpostedSalaries({ scope }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const months = useBooks(unpostedMonths, scope);
  if (months.length === 0) return null;
  return (
    <Card flush>
      <ListRow
        icon="warning"
        tone="warning"
        title={t('finance.unposted')}
        details={[format.facts(...months.map(format.month))]}
        onPress={() => navigation.navigate('Team', { farmId: scope.farmIds[0], month: months[0] })}
      />
    </Card>
  );
}

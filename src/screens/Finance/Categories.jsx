import { useNavigation } from '@react-navigation/native';
import { expensesByCategory } from '../../../domain/finance/profit.js';
import Section from '../../components/Section';
import ShareBars from '../../components/ShareBars';
import { useWords } from '../../hooks/useWords.js';
import { useFinanceWords } from './useFinanceWords.js';

export default function Categories({ entries, scope, currency }) {
  const { t, format } = useWords();
  const { categoryLabel } = useFinanceWords();
  const navigation = useNavigation();
  const parts = expensesByCategory(entries).map(({ spellings, minor }) => ({
    key: spellings[0],
    label: categoryLabel(spellings[0]),
    value: minor,
    text: format.money(minor, currency),
    onPress: () =>
      navigation.navigate('Entries', {
        scope,
        currency,
        figure: 'expenses',
        categories: spellings,
      }),
  }));
  if (parts.length === 0) return null;
  return (
    <Section title={t('finance.byCategory')}>
      <ShareBars parts={parts} />
    </Section>
  );
}

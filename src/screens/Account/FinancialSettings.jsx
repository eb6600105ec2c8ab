import { useNavigation } from '@react-navigation/native';
import { toMinor } from '../../../domain/money.js';
import ListRow from '../../components/ListRow';
import RowsCard from '../../components/RowsCard';
import Section from '../../components/Section';
import { useSelector } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { selectFarms } from '../../store/selectors.js';

export default function FinancialSettings() {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const valueOf = ({ currency, palmValue }) =>
    currency && palmValue !== null
      ? t('account.perPalm', { amount: format.money(toMinor(palmValue, currency), currency) })
      : format.facts(currency, t('account.noPalmValue'));
  return (
    <Section title={t('account.financial')}>
      <RowsCard empty={t('farms.emptyTitle')}>
        {useSelector(selectFarms).map((farm) => (
          <ListRow
            key={farm.id}
            icon="wallet"
            title={farm.name}
            details={[valueOf(farm)]}
            onPress={() => navigation.navigate('FarmEditor', { farmId: farm.id })}
          />
        ))}
      </RowsCard>
    </Section>
  );
}

import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import Disc from '../../components/Disc';
import Headline from '../../components/Headline';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { COLOR, TONE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';

export default function CurrencyTotal({ net, currency, scope }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const [tone, icon] = net < 0 ? ['bad', 'arrow-down'] : ['good', 'arrow-up'];
  return (
    <Card onPress={() => navigation.navigate('Entries', { scope, currency, figure: 'net' })}>
      <Row>
        <Disc icon={icon} tone={tone} />
        <Headline
          label={t('finance.report.total', { currency })}
          value={format.money(net, currency)}
          color={TONE[tone].ink}
        />
        <Icon name="chevron-forward" size={20} color={COLOR.quiet} />
      </Row>
    </Card>
  );
}

import { StyleSheet } from 'react-native';
import { TIERS } from '../../../domain/subscription.js';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import OptionCard from '../../components/OptionCard';
import Row from '../../components/Row';
import { SPACE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';

export default function TierCard({ tier, price, ...option }) {
  const { t, format } = useWords();
  const { farms, aiCallsPerDay } = TIERS[tier];
  const benefits = [
    farms === Infinity ? t('subscription.anyFarms') : t('subscription.farms', { count: farms }),
    t('subscription.aiCalls', { count: aiCallsPerDay }),
    t('subscription.wholeTeam'),
  ];
  return (
    <OptionCard title={t(`subscription.tiers.${tier}`)} {...option}>
      {price && (
        <AppText variant="title">
          {t('subscription.perYear', { price: format.isolate(price) })}
        </AppText>
      )}
      {benefits.map((benefit) => (
        <Row key={benefit} gap={SPACE.sm} align="baseline">
          <Icon name="checkmark" size={16} />
          <AppText variant="detail" style={styles.benefit}>
            {benefit}
          </AppText>
        </Row>
      ))}
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  benefit: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { countPalms } from '../../../domain/palms/grove.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import UploadPill from '../../components/UploadPill';
import { COLOR, RADIUS, SPACE } from '../../constants/theme.js';
import { useGrove, useSelector } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { selectUploadStatus } from '../../store/selectors.js';
import FarmPlan from './FarmPlan';

const PLAN_SIZE = 88;

export default function FarmCard({ farm, onPress }) {
  const { t } = useWords();
  const grove = useGrove(farm.id);
  const status = useSelector(selectUploadStatus, farm.id);
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.plan}>
        {farm.boundary ? (
          <FarmPlan boundary={farm.boundary} grove={grove} width={PLAN_SIZE} height={PLAN_SIZE} />
        ) : (
          <Icon name="map-outline" size={36} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="section">{farm.name}</AppText>
        <AppText variant="detail">
          {farm.boundary
            ? t('common.palmCount', { count: countPalms(grove) })
            : t('farms.notMapped')}
        </AppText>
        <Row wrap gap={SPACE.xs}>
          {farm.currency && <Pill icon="wallet" label={farm.currency} />}
          <UploadPill status={status} />
        </Row>
      </View>
      <Icon name="chevron-forward" size={20} color={COLOR.quiet} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
  plan: {
    width: PLAN_SIZE,
    height: PLAN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: COLOR.limeTint,
    borderRadius: RADIUS.inner,
  },
  texts: { flex: 1, gap: SPACE.xs },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { toRings } from '../../../domain/geometry/rings.js';
import { countPalms } from '../../../domain/palms/grove.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Disc from '../../components/Disc';
import EmptyState from '../../components/EmptyState';
import Figures from '../../components/Figures';
import Touchable from '../../components/Touchable';
import { SPACE } from '../../constants/theme.js';
import { useContentWidth } from '../../hooks/useContentWidth.js';
import { useGrove, useIsOwner, useSelector } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import FarmPlan from '../Farms/FarmPlan';
import { draftNameOf } from '../Map/editor/draft.js';
import { useAreaFigures } from '../Map/useAreaFigures.js';
import { countNeedingCare } from '../Palms/health.js';

const PLAN_HEIGHT = 140;

export default function MapCard({ farm }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const grove = useGrove(farm.id);
  const width = useContentWidth();
  const [area] = useAreaFigures(farm.boundary ? toRings(farm.boundary) : [[]], farm.region);
  const open = (route, params) => navigation.navigate(route, { farmId: farm.id, ...params });
  const hasDraft = useSelector(({ drafts }) => Boolean(drafts[draftNameOf(farm.id)]));

  if (!farm.boundary) {
    return (
      <Card flush>
        <EmptyState
          icon="map"
          title={t('farms.notMapped')}
          message={t(isOwner ? 'home.traceMessage' : 'home.ownerTraces')}
        >
          {isOwner && (
            <Button
              label={t(hasDraft ? 'home.carryOn' : 'home.trace')}
              onPress={() => open('MapDraw')}
            />
          )}
        </EmptyState>
      </Card>
    );
  }

  const figures = [
    {
      value: format.number(countPalms(grove)),
      label: t('home.palms'),
      onPress: () => open('PalmList'),
    },
    {
      value: format.number(countNeedingCare(grove)),
      label: t('home.needCare'),
      onPress: () => open('PalmList', { health: 'needCare' }),
    },
    area,
  ];
  return (
    <Card flush>
      <Touchable label={t('home.openMap')} onPress={() => open('FarmMap')}>
        <FarmPlan boundary={farm.boundary} grove={grove} width={width} height={PLAN_HEIGHT} />
        <View style={styles.expand}>
          <Disc icon="expand" size={32} tone="onBar" />
        </View>
      </Touchable>
      <Figures figures={figures} style={styles.figures} />
    </Card>
  );
}

const styles = StyleSheet.create({
  expand: { position: 'absolute', end: SPACE.sm, bottom: SPACE.sm },
  figures: { paddingVertical: SPACE.md },
});

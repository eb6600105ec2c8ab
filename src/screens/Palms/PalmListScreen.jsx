import { useMemo, useState } from 'react';
import { countByHealth, isVariety, varietiesOf } from '../../../domain/palms/grove.js';
import { palmSetOfHits, scanPalms } from '../../../domain/palms/scan.js';
import { selectionOf } from '../../../domain/palms/selection.js';
import { HEALTH_STATES, NEEDING_CARE } from '../../../domain/records/palmFields.js';
import BarButton from '../../components/BarButton';
import Chips from '../../components/Chips';
import Screen from '../../components/Screen';
import { useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { countNeedingCare, HEALTH_LOOKS } from './health.js';
import PalmHits from './PalmHits';
import { usePalmWords } from './usePalmWords.js';

export default function PalmListScreen({ navigation, route }) {
  const { t, format } = useWords();
  const { varietyLabel } = usePalmWords();
  const { farmId } = route.params;
  const grove = useGrove(farmId);
  const [wantedVariety, setVariety] = useState();
  const variety = varietiesOf(grove).find((row) => row.variety === wantedVariety)?.variety;
  const [health, setHealth] = useState(route.params.health);

  const hits = useMemo(
    () =>
      scanPalms(grove, {
        ...(variety !== undefined && { variety: isVariety(grove, variety) }),
        ...(health && {
          health: (own) => (health === 'needCare' ? NEEDING_CARE.includes(own) : own === health),
        }),
      }),
    [grove, variety, health],
  );

  const counted = (label, count = 0) => format.facts(label, format.number(count));
  const varieties = varietiesOf(grove).map((row) => ({
    value: row.variety,
    label: counted(varietyLabel(row.variety), row.total),
  }));
  const healths = HEALTH_STATES.map((value) => ({
    value,
    icon: HEALTH_LOOKS[value].icon,
    label: counted(t(`palms.healths.${value}`), countByHealth(grove).get(value)),
  }));
  const needCare = {
    value: 'needCare',
    label: counted(t('home.needCare'), countNeedingCare(grove)),
  };
  const filters = (
    <>
      <Chips
        label={t('palms.variety')}
        options={[{ label: t('palms.anyVariety') }, ...varieties]}
        value={variety}
        onChange={setVariety}
      />
      <Chips
        label={t('palms.health')}
        options={[{ label: t('palms.anyHealth') }, needCare, ...healths]}
        value={health}
        onChange={setHealth}
      />
    </>
  );

  function openBulk() {
    const ofVariety = variety === undefined ? undefined : { by: 'variety', variety };
    const selection = health ? selectionOf(grove, palmSetOfHits(hits)) : ofVariety;
    navigation.navigate('BulkUpdate', { farmId, selection });
  }
  return (
    <Screen
      bare
      title={t('palms.title')}
      actions={<BarButton icon="layers" label={t('bulk.title')} onPress={openBulk} />}
    >
      <PalmHits
        farmId={farmId}
        hits={hits}
        header={filters}
        emptyMessage={t('palms.noneInFilter')}
      />
    </Screen>
  );
}

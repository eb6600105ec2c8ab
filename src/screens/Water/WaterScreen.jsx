import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Ledger from '../../components/Ledger';
import Screen from '../../components/Screen';
import { useFarm } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import WaterPlan from './WaterPlan';

/** For whoever cannot change them: the owner's settings, and what follows from them. */
export default function WaterScreen({ route, footer }) {
  const { t, format } = useWords();
  const farm = useFarm(route.params.farmId);
  return (
    <Screen title={t('water.title')} footer={footer}>
      <WaterPlan farm={farm}>
        <Card>
          <Ledger
            lines={[
              { label: t('water.soil'), value: t(`water.soils.${farm.soilType}`) },
              { label: t('water.topUp'), value: format.percent(farm.topUpPct) },
            ]}
          />
          <AppText variant="caption">{t('water.ownerSets')}</AppText>
        </Card>
      </WaterPlan>
    </Screen>
  );
}

import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { findPalm } from '../../../domain/palms/grove.js';
import BelowTheFold from '../../components/BelowTheFold';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { useGrove } from '../../hooks/useUser.js';
import { useSteadyNavigation } from '../../hooks/useSteadyNavigation.js';
import { useWords } from '../../hooks/useWords.js';
import PalmHarvests from '../Production/PalmHarvests';
import PalmDiagnoses from '../Diagnosis/PalmDiagnoses';
import SyncBadge from '../Sync/SyncBadge';
import PalmWork from '../Work/PalmWork';
import PalmCard from './PalmCard';
import PalmStepper from './PalmStepper';
import { usePalmWords } from './usePalmWords.js';

export default function PalmDetailScreen({ route }) {
  const { t } = useWords();
  const { palmTitle } = usePalmWords();
  const navigation = useSteadyNavigation();
  const { farmId, palmId } = route.params;
  const grove = useGrove(farmId);
  const palm = findPalm(grove, palmId);
  const pageRef = useRef(null);

  function stepTo(id) {
    pageRef.current.scrollTo({ y: 0, animated: false });
    navigation.setParams({ palmId: id });
  }

  const logWork = () => navigation.navigate('WorkEditor', { farmId, palmId });
  const footer = (
    <PalmStepper grove={grove} palmId={palmId} onStep={stepTo}>
      <Button label={t('work.log')} disabled={palm.removed} onPress={logWork} style={styles.main} />
    </PalmStepper>
  );
  return (
    <Screen title={palmTitle(palm)} actions={<SyncBadge />} footer={footer} pageRef={pageRef}>
      <PalmCard farmId={farmId} palm={palm} />
      <PalmWork farmId={farmId} palm={palm} />
      <BelowTheFold>
        <PalmHarvests farmId={farmId} palm={palm} />
        <PalmDiagnoses farmId={farmId} palm={palm} />
      </BelowTheFold>
    </Screen>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
});

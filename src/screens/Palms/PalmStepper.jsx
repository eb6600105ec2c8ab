import { StyleSheet } from 'react-native';
import { idOfHit, neighboursOf } from '../../../domain/palms/scan.js';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { COLOR, RADIUS, SPACE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';

function Step({ hit, label, icon, onStep }) {
  return (
    <Touchable
      label={label}
      disabled={!hit}
      onPress={() => onStep(idOfHit(hit))}
      style={styles.step}
    >
      <Icon name={icon} size={20} />
      {hit && <AppText variant="tag">{hit.number}</AppText>}
    </Touchable>
  );
}

/** Steps to the palms on either side, around the screen's main action. */
export default function PalmStepper({ grove, palmId, onStep, children }) {
  const { t } = useWords();
  const { previous, next } = neighboursOf(grove, palmId);
  return (
    <Row gap={SPACE.sm} align="stretch">
      <Step hit={previous} label={t('palms.previous')} icon="arrow-back" onStep={onStep} />
      {children}
      <Step hit={next} label={t('palms.next')} icon="arrow-forward" onStep={onStep} />
    </Row>
  );
}

const styles = StyleSheet.create({
  step: {
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: COLOR.outline,
    borderRadius: RADIUS.card,
  },
});

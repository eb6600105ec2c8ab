import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isUncertain } from '../../../domain/ai/confidence.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Disc from '../../components/Disc';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { COLOR, TONE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';
import ConfidenceBar from './ConfidenceBar';

/** What was found, which `model` found it, and how sure it is if it gave a `confidence`. */
export default function Verdict({
  title,
  subtitle,
  note,
  model,
  icon,
  tone,
  confidence,
  busy,
  children,
}) {
  const { t, format } = useWords();
  const inDoubt = isUncertain(confidence);
  return (
    <Card aria-live="polite">
      <Row>
        <Disc icon={icon} tone={inDoubt ? 'warning' : tone} size={52} />
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {subtitle ? <AppText variant="detail">{subtitle}</AppText> : null}
          {inDoubt && <Pill icon="help-circle" tone="warning" label={t('analysis.uncertain')} />}
        </View>
        {busy && <ActivityIndicator color={COLOR.frond} aria-hidden />}
      </Row>
      {confidence !== undefined && (
        <ConfidenceBar
          label={t('analysis.confidence')}
          confidence={confidence}
          color={inDoubt ? TONE.warning.ink : COLOR.frond}
        />
      )}
      {children}
      {note ? <AppText variant="detail">{note}</AppText> : null}
      {model && (
        <AppText variant="caption">{t('analysis.model', { name: format.isolate(model) })}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, alignItems: 'flex-start' },
});

import { Image, StyleSheet, View } from 'react-native';
import { isUncertain, percentOf } from '../../../domain/ai/confidence.js';
import AppText from '../../components/AppText';
import Disc from '../../components/Disc';
import Pill from '../../components/Pill';
import Touchable from '../../components/Touchable';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { usePhotoUri } from '../../hooks/usePhotoUri.js';
import { useWords } from '../../hooks/useWords.js';
import { useQueueStatus } from './useQueueStatus.js';

const PICTURE = 52;

/** One photo in a history. `verdictOf(result)` gives `{ title, icon, tone, confidence }`. */
export default function AnalysisRow({ analysis, verdictOf, subject, onPress }) {
  const { t, format } = useWords();
  const uri = usePhotoUri(analysis.photoPath) ?? analysis.uri;
  const status = useQueueStatus(analysis.queued);
  const { title, icon, tone, confidence } = status ?? verdictOf(analysis);
  return (
    <Touchable style={styles.row} onPress={onPress}>
      {uri ? (
        <Image source={{ uri }} aria-hidden style={styles.picture} />
      ) : (
        <Disc icon={icon} tone={tone} size={PICTURE} />
      )}
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        {subject ? <AppText variant="detail">{subject}</AppText> : null}
        <AppText variant="detail">{format.moment(analysis.takenAt)}</AppText>
      </View>
      {confidence === undefined ? (
        uri && <Disc icon={icon} tone={tone} size={32} />
      ) : isUncertain(confidence) ? (
        <Pill icon="help-circle" tone="warning" label={t('analysis.uncertain')} />
      ) : (
        <Pill icon={icon} tone={tone} label={format.leftToRight(`${percentOf(confidence)}%`)} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  picture: { width: PICTURE, height: PICTURE, borderRadius: RADIUS.inner },
  texts: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Disc from '../../components/Disc';
import IconButton from '../../components/IconButton';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { showToast } from '../../components/toast.js';
import { SPACE } from '../../constants/theme.js';
import { useServices } from '../../hooks/useServices.js';
import { useWords } from '../../hooks/useWords.js';
import { useWorkWords } from '../Work/useWorkWords.js';

/** An item of either calendar, with whatever is known of who said it, when and where. */
export default function JobRow({ job: { work, text, source, onlyIn, url } }) {
  const { t, format, language } = useWords();
  const { workIcon } = useWorkWords();
  const { otherApps } = useServices();
  const openSource = () =>
    otherApps.open(encodeURI(url)).catch(() => showToast(t('problems.noApp'), 'alert-circle'));
  const when = onlyIn === 'unknown' ? 'calendar.unknownYear' : 'calendar.inYear';
  return (
    <Row style={styles.row}>
      <Disc icon={workIcon(work)} />
      <View style={styles.texts}>
        {onlyIn && (
          <Row>
            <Pill tone="warning" icon="time" label={t(when, { year: String(onlyIn) })} />
          </Row>
        )}
        <AppText>{text[language]}</AppText>
        {source && (
          <AppText variant="caption">
            {format.facts(source.name[language], source.viaPress && t('calendar.viaPress'))}
          </AppText>
        )}
      </View>
      {url && (
        <IconButton
          icon="open-outline"
          size={20}
          label={t('calendar.openSource', { name: source.name[language] })}
          style={styles.link}
          onPress={openSource}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm + 2 },
  texts: { flex: 1, gap: SPACE.xs },
  link: { marginHorizontal: -SPACE.md },
});

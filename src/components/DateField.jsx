import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme.js';
import { useWords } from '../hooks/useWords.js';
import AppText from './AppText';
import DayPicker from './DayPicker';
import Field, { inputBox } from './Field';
import Icon from './Icon';

/** A day, YYYY-MM-DD, written out in the user's language. A tap opens the platform's own picker. */
export default function DateField({ label, hint, error, style, ...picker }) {
  const { t, format } = useWords();
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={[inputBox(error), styles.box]}>
        <AppText style={styles.day}>
          {picker.value ? format.shortDay(picker.value) : t('common.choose')}
        </AppText>
        <Icon name="calendar-outline" size={20} />
        <DayPicker label={label} {...picker} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingStart: SPACE.md, paddingEnd: SPACE.sm, gap: SPACE.xs },
  day: { flex: 1 },
});

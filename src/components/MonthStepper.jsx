import { StyleSheet, View } from 'react-native';
import { addMonthsTo } from '../../domain/periods.js';
import { useWords } from '../hooks/useWords.js';
import AppText from './AppText';
import Field, { inputBox } from './Field';
import IconButton from './IconButton';

export default function MonthStepper({ label, title, value, onChange, error }) {
  const { t, format } = useWords();
  const step = (months) => onChange(addMonthsTo(value, months));
  return (
    <Field label={label} error={error}>
      <View style={inputBox(error)}>
        <IconButton
          icon="chevron-back"
          label={t('common.previousMonth')}
          onPress={() => step(-1)}
        />
        <AppText variant="strong" centered style={styles.month}>
          {title ?? format.month(value)}
        </AppText>
        <IconButton icon="chevron-forward" label={t('common.nextMonth')} onPress={() => step(1)} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1 },
});

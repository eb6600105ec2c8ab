import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme.js';
import AppText from './AppText';
import Field from './Field';
import TextBox from './TextBox';

export default function TextField({ label, hint, error, unit, style, ...input }) {
  const end = unit ? (
    <AppText variant="detail" style={styles.unit}>
      {unit}
    </AppText>
  ) : null;
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <TextBox label={label} invalid={error} end={end} {...input} />
    </Field>
  );
}

const styles = StyleSheet.create({
  unit: { paddingHorizontal: SPACE.md },
});

import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme.js';
import AppText from './AppText';
import Field, { inputBox } from './Field';
import TextBox from './TextBox';

export default function TextField({ label, hint, error, unit, style, ...input }) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={inputBox(error)}>
        <TextBox label={label} aria-invalid={Boolean(error)} {...input} />
        {unit ? (
          <AppText variant="detail" style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  unit: { paddingHorizontal: SPACE.md },
});

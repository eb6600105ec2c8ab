import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Field, { inputBox } from './Field';
import IconButton from './IconButton';

/** A `title` between two arrows, which call `onStep` with -1 or 1. */
export default function Stepper({ label, error, title, backLabel, forwardLabel, onStep }) {
  return (
    <Field label={label} error={error}>
      <View style={inputBox(error)}>
        <IconButton icon="chevron-back" label={backLabel} onPress={() => onStep(-1)} />
        <AppText variant="strong" centered style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="chevron-forward" label={forwardLabel} onPress={() => onStep(1)} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});

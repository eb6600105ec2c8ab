import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';
import { fontStyle } from '../constants/fonts.js';
import { COLOR, RADIUS, SPACE, TYPE } from '../constants/theme.js';
import { useWords } from '../hooks/useWords.js';
import Field, { inputBox } from './Field';

/** The platform's own picker, over `{ value, label }` options whose values are text. */
export default function PickerField({ label, hint, error, value, onChange, options, style }) {
  const { language } = useWords();
  const { lineHeight, ...font } = fontStyle(language, TYPE.body);
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={[inputBox(error), styles.box]}>
        <Picker
          aria-label={label}
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={(chosen) => onChange(chosen)}
          style={[styles.picker, font]}
          itemStyle={[styles.wheel, font]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: SPACE.sm },
  picker: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    borderWidth: 0,
    borderRadius: RADIUS.card,
    backgroundColor: COLOR.card,
    color: COLOR.forest,
  },
  wheel: { height: 120, color: COLOR.forest },
});

import { View } from 'react-native';
import Field, { inputBox } from './Field';
import OptionPicker from './OptionPicker';

/** The platform's own picker, over `{ value, label }` options whose values are text. */
export default function PickerField({ label, hint, error, value, onChange, options, style }) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={inputBox(error)}>
        <OptionPicker label={label} value={value} options={options} onChange={onChange} />
      </View>
    </Field>
  );
}

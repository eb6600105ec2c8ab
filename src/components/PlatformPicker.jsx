import { Picker } from '@react-native-picker/picker';

/** A browser's menu, Android's dialog or iOS's wheel. */
export default function PlatformPicker({ label, value, options, onChange, ...look }) {
  return (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      {...look}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}

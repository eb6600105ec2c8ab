import { useState } from 'react';
import PickerField from './PickerField';
import TextField from './TextField';

const OWN_WORDS = '…';

/** A picker whose second option lets the user type a value of their own, in the `own` text field. */
export default function OpenPickerField({
  options,
  value,
  onChange,
  error,
  otherLabel,
  own,
  ...picker
}) {
  const [typing, setTyping] = useState(() => !options.some((option) => option.value === value));

  function choose(chosen) {
    setTyping(chosen === OWN_WORDS);
    onChange(chosen === OWN_WORDS ? '' : chosen);
  }

  const [first, ...rest] = options;
  return (
    <>
      <PickerField
        options={[first, { value: OWN_WORDS, label: otherLabel }, ...rest]}
        value={typing ? OWN_WORDS : value}
        error={typing ? undefined : error}
        onChange={choose}
        {...picker}
      />
      {typing && <TextField value={value} error={error} onChange={onChange} {...own} />}
    </>
  );
}

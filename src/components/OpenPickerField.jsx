import { useState } from 'react';
import { foldName } from '../../domain/text.js';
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
  const [typed, setTyped] = useState(
    options.some((option) => option.value === value) ? null : value,
  );
  const typing = typed !== null;

  function choose(chosen) {
    setTyped(chosen === OWN_WORDS ? '' : null);
    onChange(chosen === OWN_WORDS ? '' : chosen);
  }

  function type(text) {
    setTyped(text);
    const same = options.find(({ label }) => foldName(label) === foldName(text));
    onChange(same?.value ?? text);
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
      {typing && <TextField value={typed} error={error} onChange={type} {...own} />}
    </>
  );
}

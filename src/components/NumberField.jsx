import TextField from './TextField';

/** Holds the text as typed, in any digits. A schema or `parseNumber` reads it. */
export default function NumberField({ whole, ...rest }) {
  return <TextField ltr inputMode={whole ? 'numeric' : 'decimal'} autoComplete="off" {...rest} />;
}

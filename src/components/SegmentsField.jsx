import Field from './Field';
import Segments from './Segments';

export default function SegmentsField({ hint, error, ...segments }) {
  return (
    <Field label={segments.label} hint={hint} error={error}>
      <Segments {...segments} />
    </Field>
  );
}

import { isDay } from '../../domain/days.js';

const COVER = { position: 'absolute', inset: 0, width: '100%', height: '100%', opacity: 0 };

/** Covers its parent with the browser's own date input, since the phones' picker has no web side. */
export default function DayPicker({ label, value, latest, onChange }) {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max={latest}
      onClick={({ target }) => target.showPicker()}
      onChange={({ target }) => isDay(target.value) && onChange(target.value)}
      style={COVER}
    />
  );
}

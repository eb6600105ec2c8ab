import { Keyboard } from 'react-native';
import { SPACE } from '../constants/theme.js';
import { useIsCramped } from '../hooks/useIsCramped.js';
import Choice from './Choice';
import Row from './Row';

const GAP_PERCENT = 3;

/** A few equal tiles, of which one is chosen: `{ value, label, icon?, disabled?, language? }`. */
export default function Segments({ label, options, value, onChange }) {
  const isCramped = useIsCramped();
  // A tile widens, and the row wraps, before a word is broken.
  const tile = [
    { flexGrow: 1 },
    !isCramped && { minWidth: `${100 / options.length - GAP_PERCENT}%` },
  ];

  // A choice may bring up another field, and what is typed next must not go into the last.
  function choose(option) {
    Keyboard.dismiss();
    onChange(option);
  }

  return (
    <Row
      wrap
      role="radiogroup"
      aria-label={label}
      gap={isCramped ? SPACE.xs : SPACE.sm}
      align="stretch"
    >
      {options.map(({ value: own, ...option }) => (
        <Choice
          key={own}
          chosen={own === value}
          onPress={() => choose(own)}
          style={tile}
          {...option}
        />
      ))}
    </Row>
  );
}

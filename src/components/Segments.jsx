import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme.js';
import Choice from './Choice';
import Row from './Row';

/** A few equal tiles, of which one is chosen: `{ value, label, icon?, disabled?, language? }`. */
export default function Segments({ label, options, value, onChange }) {
  return (
    <Row role="radiogroup" aria-label={label} gap={SPACE.sm} align="stretch">
      {options.map(({ value: own, ...option }) => (
        <Choice
          key={own}
          chosen={own === value}
          onPress={() => onChange(own)}
          style={styles.tile}
          {...option}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
});

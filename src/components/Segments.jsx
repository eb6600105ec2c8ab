import { StyleSheet } from 'react-native';
import { COLOR, RADIUS, SPACE } from '../constants/theme.js';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

/** A few equal tiles, of which one is chosen: `{ value, label, icon?, disabled?, language? }`. */
export default function Segments({ label, options, value, onChange }) {
  return (
    <Row role="radiogroup" aria-label={label} gap={SPACE.sm} align="stretch">
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          disabled={option.disabled}
          onPress={() => onChange(option.value)}
          style={[styles.tile, option.value === value && styles.chosen]}
        >
          {option.icon && <Icon name={option.icon} size={20} color={COLOR.forest} />}
          <AppText variant="label" language={option.language} centered>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    backgroundColor: COLOR.card,
    borderWidth: 1,
    borderColor: COLOR.outline,
    borderRadius: RADIUS.card,
  },
  chosen: { backgroundColor: COLOR.lime, borderColor: COLOR.forest },
});

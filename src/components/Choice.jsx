import { StyleSheet } from 'react-native';
import { COLOR, RADIUS, SPACE } from '../constants/theme.js';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** One tile of Segments, or one chip of Chips. */
export default function Choice({ label, icon, language, chosen, style, ...touch }) {
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={chosen}
      style={[styles.choice, chosen && styles.chosen, style]}
      {...touch}
    >
      {icon && <Icon name={icon} size={18} color={COLOR.forest} />}
      <AppText variant="label" language={language} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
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

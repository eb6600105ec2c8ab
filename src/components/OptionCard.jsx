import { StyleSheet } from 'react-native';
import { COLOR, RADIUS, SPACE } from '../constants/theme.js';
import Icon from './Icon';
import ListRow from './ListRow';

/** One of several choices that each need a line of explanation. */
export default function OptionCard({ chosen, detail, ...row }) {
  const tick = chosen ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <ListRow
      role="radio"
      aria-checked={chosen}
      details={[detail]}
      end={<Icon name={tick} size={26} color={chosen ? COLOR.forest : COLOR.outline} />}
      style={[styles.card, chosen && styles.chosen]}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACE.md,
    backgroundColor: COLOR.card,
    borderWidth: 1,
    borderColor: COLOR.outline,
    borderRadius: RADIUS.card,
  },
  chosen: {
    backgroundColor: COLOR.limeWash,
    borderColor: COLOR.forest,
    boxShadow: `inset 0 0 0 1px ${COLOR.forest}`,
  },
});

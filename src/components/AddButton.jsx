import { StyleSheet } from 'react-native';
import { COLOR, RADIUS, SHADOW, SPACE } from '../constants/theme.js';
import IconButton from './IconButton';

/** The round button that floats over a list. */
export default function AddButton(props) {
  return <IconButton icon="add" size={32} color={COLOR.forest} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: SPACE.xl,
    bottom: SPACE.xl,
    width: 60,
    height: 60,
    borderRadius: RADIUS.round,
    backgroundColor: COLOR.lime,
    ...SHADOW.floating,
  },
});

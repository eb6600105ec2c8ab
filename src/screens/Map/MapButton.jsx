import { StyleSheet } from 'react-native';

import IconButton from '../../components/IconButton';
import { COLOR, RADIUS, SHADOW } from '../../constants/theme.js';

export default function MapButton(props) {
  return <IconButton color={COLOR.forest} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { backgroundColor: COLOR.card, borderRadius: RADIUS.round, ...SHADOW.floating },
});

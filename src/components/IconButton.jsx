import { StyleSheet } from 'react-native';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, size = 24, color, style, onPress, ...rest }) {
  return (
    <Touchable style={[styles.button, style]} onPress={() => onPress?.()} {...rest}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

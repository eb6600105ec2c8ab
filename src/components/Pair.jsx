import { Children, cloneElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from './Row';

/** Buttons or fields side by side, in equal sizes. */
export default function Pair({ children }) {
  return (
    <Row align="stretch">
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.half}>
          {cloneElement(child, { style: [child.props.style, styles.filling] })}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  filling: { flexGrow: 1 },
});

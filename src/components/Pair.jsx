import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from './Row';

/** Buttons or fields side by side, in equal widths. */
export default function Pair({ children }) {
  return (
    <Row align="flex-start">
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.half}>
          {child}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});

import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOR, SPACE } from '../constants/theme.js';
import AppText from './AppText';
import Card from './Card';

/** A card of a few rows, parted by hairlines. With none it shows the `empty` text. */
export default function RowsCard({ empty, children }) {
  const rows = Children.toArray(children);
  return (
    <Card flush>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.parted}>
          {row}
        </View>
      ))}
      {rows.length === 0 && (
        <AppText variant="detail" style={styles.empty}>
          {empty}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  parted: { borderTopWidth: 1, borderColor: COLOR.hairline },
  empty: { padding: SPACE.lg },
});

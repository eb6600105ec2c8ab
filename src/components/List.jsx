import { FlatList, StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme.js';

const ROOM_FOR_ADD_BUTTON = 100;

/** A virtualised list of cards for a `bare` screen, with a `header` that scrolls with it. */
export default function List({ items, renderItem, header, empty, ...rest }) {
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={
        header ? (
          <View style={styles.header}>
            {header}
            <View />
          </View>
        ) : null
      }
      ListEmptyComponent={empty}
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE.lg, paddingBottom: ROOM_FOR_ADD_BUTTON },
  item: { paddingBottom: SPACE.md },
  // An empty last child gives a gap below the header only if the header shows something.
  header: { gap: SPACE.md },
});

import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import EmptyState from '../../components/EmptyState';
import { COLOR } from '../../constants/theme.js';

/** A whole screen with one message, for when the app itself cannot be shown. */
export default function Notice(props) {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView style={styles.page} contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLOR.forest },
  page: { backgroundColor: COLOR.page },
  content: { flexGrow: 1 },
});

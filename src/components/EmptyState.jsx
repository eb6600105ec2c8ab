import { StyleSheet, View } from 'react-native';
import { COLOR, SPACE } from '../constants/theme.js';
import AppText from './AppText';
import Disc from './Disc';

/** Says why there is nothing here; its children are the way forward. */
export default function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Disc icon={icon} tone={tone} size={104} />
      </View>
      <AppText role="heading" variant="heading" centered>
        {title}
      </AppText>
      <AppText color={COLOR.quiet} centered>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xxl, gap: SPACE.md },
  disc: { alignItems: 'center' },
});

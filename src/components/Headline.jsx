import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../hooks/useIsCramped.js';
import { wrappable } from '../i18n/format.js';
import AppText from './AppText';

/** The one figure that a card is about, under its label. */
export default function Headline({ label, value, color }) {
  return (
    <View accessible style={styles.headline}>
      <AppText variant="detail">{label}</AppText>
      <AppText variant={useIsCramped() ? 'title' : 'figure'} color={color}>
        {wrappable(value)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1, flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import Pill from '../../components/Pill';
import { SPACE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';

export default function BetaPill() {
  const { t } = useWords();
  return (
    <View style={styles.inBar}>
      <Pill icon="flask" tone="onBar" label={t('identify.beta')} />
    </View>
  );
}

const styles = StyleSheet.create({
  inBar: { paddingEnd: SPACE.md },
});

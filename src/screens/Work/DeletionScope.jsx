import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import OptionCard from '../../components/OptionCard';
import { SPACE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';

export default function DeletionScope({ count, value, onChange }) {
  const { t } = useWords();
  const choice = (scope) => ({ chosen: value === scope, onPress: () => onChange(scope) });
  return (
    <View role="radiogroup" aria-label={t('work.scope.title')} style={styles.choices}>
      <AppText variant="label">{t('work.scope.title')}</AppText>
      <OptionCard
        icon="remove-circle"
        title={t('work.scope.thisPalm')}
        detail={t('work.scope.othersKeep', { count: count - 1 })}
        {...choice('thisPalm')}
      />
      <OptionCard
        icon="apps"
        title={t('work.scope.allPalms', { count })}
        detail={t('work.scope.wholeEntry')}
        {...choice('allPalms')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACE.sm },
});

import { useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLOR, SPACE } from '../constants/theme.js';
import { useSteadyNavigation } from '../hooks/useSteadyNavigation.js';
import { useWords } from '../hooks/useWords.js';
import AppText, { scriptOf } from './AppText';
import BarButton from './BarButton';
import Row from './Row';

const HEIGHT = 60;
const LONG_TITLE = { alone: 18, besideActions: 13 };

export default function Bar({ title, actions }) {
  const { t, language } = useWords();
  const navigation = useSteadyNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0].key === key);
  const { top } = useSafeAreaInsets();
  // Nastaliq climbs, and at full size would leave the top of the bar.
  const isCompact =
    scriptOf(title, language) === 'ur' ||
    title.length > LONG_TITLE[actions ? 'besideActions' : 'alone'];
  return (
    <Row gap={0} style={[styles.bar, { paddingTop: top, minHeight: HEIGHT + top }]}>
      {!isFirst && (
        <BarButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <AppText
        role="heading"
        variant={isCompact ? 'strong' : 'title'}
        color={COLOR.lime}
        style={[styles.title, isFirst && styles.firstTitle]}
      >
        {title}
      </AppText>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: COLOR.forest, paddingHorizontal: SPACE.xs },
  title: { flex: 1, paddingHorizontal: SPACE.xs },
  firstTitle: { paddingStart: SPACE.md },
});

import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLOR, SPACE } from '../constants/theme.js';
import { useWords } from '../hooks/useWords.js';
import AppText from './AppText';
import BarButton from './BarButton';
import Row from './Row';

const HEIGHT = 60;
const LONG_TITLE = 18;

export default function Bar({ title, actions }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0].key === key);
  const { top } = useSafeAreaInsets();
  return (
    <Row gap={0} style={[styles.bar, { paddingTop: top, minHeight: HEIGHT + top }]}>
      {!isFirst && (
        <BarButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <AppText
        role="heading"
        variant={title.length > LONG_TITLE ? 'strong' : 'title'}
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

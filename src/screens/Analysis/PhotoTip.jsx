import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { COLOR, SPACE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';
import Viewfinder from './Viewfinder';

export default function PhotoTip({ subject }) {
  const { t } = useWords();
  return (
    <Card flush>
      <View style={styles.picture}>
        <Viewfinder subject={subject} />
      </View>
      <ListRow
        title={t(`analysis.tips.${subject}.title`)}
        details={[t(`analysis.tips.${subject}.how`)]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { paddingVertical: SPACE.sm, backgroundColor: COLOR.limeTint },
});

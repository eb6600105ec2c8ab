import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Disc from '../../components/Disc';
import Pair from '../../components/Pair';
import Row from '../../components/Row';
import { SPACE } from '../../constants/theme.js';
import { useSteadyNavigation } from '../../hooks/useSteadyNavigation.js';
import { useWords } from '../../hooks/useWords.js';
import HealthPill from './HealthPill';
import { usePalmWords } from './usePalmWords.js';

export default function PalmCard({ farmId, palm }) {
  const { t, format } = useWords();
  const { varietyLabel, ageLabel } = usePalmWords();
  const navigation = useSteadyNavigation();
  const open = (route) => navigation.navigate(route, { farmId, palmId: palm.id });
  return (
    <Card>
      <Row>
        <Disc icon="palm" size={60} />
        <Row wrap gap={SPACE.xs} style={styles.identity}>
          <View style={styles.names}>
            <AppText variant="title">{varietyLabel(palm.variety)}</AppText>
            <AppText variant="detail">{ageLabel(palm) ?? t('palms.noAge')}</AppText>
          </View>
          <HealthPill health={palm.health} />
        </Row>
      </Row>
      <Banner
        tone="brand"
        icon="document-text"
        message={palm.notes && format.isolate(palm.notes)}
      />
      {palm.removed ? (
        <Banner tone="warning" message={t('palms.removed')} />
      ) : (
        <Pair>
          <Button
            kind="outline"
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => open('PalmEditor')}
          />
          <Button
            kind="outline"
            icon="location-outline"
            label={t('palms.onMap')}
            onPress={() => open('FarmMap')}
          />
        </Pair>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, justifyContent: 'space-between' },
  names: { maxWidth: '100%' },
});

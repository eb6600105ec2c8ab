import { useNavigation } from '@react-navigation/native';
import { palmOfHit } from '../../../domain/palms/scan.js';
import ListRow from '../../components/ListRow';
import { useWords } from '../../hooks/useWords.js';
import HealthPill from './HealthPill';
import { usePalmWords } from './usePalmWords.js';

export default function PalmRow({ farmId, hit }) {
  const { format } = useWords();
  const { palmTitle, varietyLabel, ageLabel } = usePalmWords();
  const navigation = useNavigation();
  const palm = palmOfHit(hit);
  const params = { farmId, palmId: palm.id };
  return (
    <ListRow
      icon="palm"
      title={palmTitle(palm)}
      details={[format.facts(varietyLabel(palm.variety), ageLabel(palm))]}
      end={<HealthPill health={palm.health} />}
      onTouchStart={() => navigation.preload('PalmDetail', params)}
      onPress={() => navigation.navigate('PalmDetail', params)}
    />
  );
}

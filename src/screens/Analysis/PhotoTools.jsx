import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import RowsCard from '../../components/RowsCard';
import Section from '../../components/Section';
import { useWords } from '../../hooks/useWords.js';

export default function PhotoTools({ farmId }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Section title={t('analysis.title')}>
      <RowsCard>
        <ListRow
          icon="medkit"
          title={t('diagnosis.title')}
          details={[t('diagnosis.hint')]}
          onPress={() => navigation.navigate('Diagnosis', { farmId })}
        />
        <ListRow
          icon="scan"
          title={t('identify.title')}
          details={[t('identify.hint')]}
          onPress={() => navigation.navigate('Identify', { farmId })}
        >
          <Row>
            <Pill icon="flask" tone="info" label={t('identify.beta')} />
          </Row>
        </ListRow>
      </RowsCard>
    </Section>
  );
}

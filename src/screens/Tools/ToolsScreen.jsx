import ListRow from '../../components/ListRow';
import RowsCard from '../../components/RowsCard';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useWords } from '../../hooks/useWords.js';
import PhotoTools from '../Analysis/PhotoTools';

const REQUEST_ICONS = { mapping: 'map', correction: 'move' };

export default function ToolsScreen({ navigation, route }) {
  const { t } = useWords();
  const { farmId } = route.params;
  return (
    <Screen title={t('tools.title')}>
      <PhotoTools farmId={farmId} />
      <Section title={t('tools.mappingService')}>
        <RowsCard>
          {Object.entries(REQUEST_ICONS).map(([kind, icon]) => (
            <ListRow
              key={kind}
              icon={icon}
              title={t(`tools.${kind}.title`)}
              details={[t(`tools.${kind}.hint`)]}
              onPress={() => navigation.navigate('MappingRequest', { farmId, kind })}
            />
          ))}
        </RowsCard>
      </Section>
    </Screen>
  );
}

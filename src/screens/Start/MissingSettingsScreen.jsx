import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { useWords } from '../../hooks/useWords.js';
import Notice from './Notice';

export default function MissingSettingsScreen({ names }) {
  const { t } = useWords();
  return (
    <Notice icon="construct" title={t('start.settingsTitle')} message={t('start.settingsMessage')}>
      <Card>
        {names.map((name) => (
          <AppText key={name} variant="tag" centered selectable>
            {name}
          </AppText>
        ))}
      </Card>
    </Notice>
  );
}

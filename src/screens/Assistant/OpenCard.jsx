import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useWords } from '../../hooks/useWords.js';
import { SCREEN_LOOKS } from './screenLooks.js';

/** The only way from a reply to another screen. */
export default function OpenCard({ farmId, screen }) {
  const { t } = useWords();
  const navigation = useNavigation();
  // An old chat can outlast the role that was offered the screen.
  if (!navigation.getState().routeNames.includes(screen)) return null;

  const { icon, title } = SCREEN_LOOKS[screen];
  const open = () => navigation.navigate(screen, { farmId });
  return (
    <Card flush>
      <ListRow
        icon={icon}
        title={t(title)}
        details={[t(`assistant.screens.${screen}`)]}
        end={<Button kind="outline" label={t('assistant.open')} onPress={open} />}
      />
    </Card>
  );
}

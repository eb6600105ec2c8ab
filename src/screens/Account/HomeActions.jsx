import { useNavigation } from '@react-navigation/native';
import BarButton from '../../components/BarButton';
import { useWords } from '../../hooks/useWords.js';
import AlertsButton from '../Alerts/AlertsButton';
import SyncBadge from '../Sync/SyncBadge';

/** The bar of the screen that a role lands on. */
export default function HomeActions() {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <>
      <SyncBadge />
      <AlertsButton />
      <BarButton
        icon="person-circle-outline"
        size={28}
        label={t('account.title')}
        onPress={() => navigation.navigate('Account')}
      />
    </>
  );
}

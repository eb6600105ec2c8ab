import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import { useIsOwner } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

export default function RenewButton() {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    useIsOwner() && (
      <Button
        icon="ribbon"
        label={t('subscription.seePlans')}
        onPress={() => navigation.navigate('Subscription')}
      />
    )
  );
}

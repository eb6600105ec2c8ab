import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useAccount, useRecord } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

export default function MyPageRow() {
  const { t } = useWords();
  const navigation = useNavigation();
  const { memberId } = useAccount();
  if (!useRecord(memberId, 'members', memberId)) return null;
  return (
    <Card flush>
      <ListRow
        icon="wallet"
        title={t('team.mine')}
        onPress={() => navigation.navigate('Person', { memberId })}
      />
    </Card>
  );
}

import LanguagePicker from '../../components/LanguagePicker';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useIsOwner } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import StatusCard from '../Subscription/StatusCard';
import MyPageRow from '../Team/MyPageRow';
import FinancialSettings from './FinancialSettings';
import Leaving from './Leaving';
import Profile from './Profile';

export default function AccountScreen({ navigation }) {
  const { t } = useWords();
  const isOwner = useIsOwner();
  return (
    <Screen title={t('account.title')}>
      <Profile />
      <LanguagePicker />
      <MyPageRow />
      <Section title={t('subscription.title')}>
        <StatusCard onPress={isOwner ? () => navigation.navigate('Subscription') : undefined} />
      </Section>
      {isOwner && <FinancialSettings />}
      <Leaving />
    </Screen>
  );
}

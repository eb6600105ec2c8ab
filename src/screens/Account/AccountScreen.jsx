import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmSheet from '../../components/ConfirmSheet';
import Disc from '../../components/Disc';
import LanguagePicker from '../../components/LanguagePicker';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useSession } from '../../hooks/useSession.js';
import { useAccount, useSelector } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import MyPageRow from '../Team/MyPageRow';

export default function AccountScreen() {
  const { t, format } = useWords();
  const session = useSession();
  const { address, role } = useAccount();
  const unsent = useSelector((state) => state.writes.length);
  const [asking, setAsking] = useState(false);

  return (
    <Screen title={t('account.title')}>
      <Card style={styles.identity}>
        <Disc icon="person" size={80} />
        <AppText variant="strong" centered style={styles.address}>
          {format.leftToRight(address)}
        </AppText>
        <Pill label={t(`account.roles.${role}`)} />
      </Card>
      <MyPageRow />
      <Section title={t('common.language')}>
        <LanguagePicker />
      </Section>
      <Button
        kind="plainDanger"
        icon="log-out-outline"
        label={t('account.signOut')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('account.signOutTitle')}
          message={
            unsent > 0 ? t('account.signOutUnsent', { count: unsent }) : t('account.signOutMessage')
          }
          confirmLabel={t('account.signOut')}
          onConfirm={session.signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  address: { alignSelf: 'stretch' },
});

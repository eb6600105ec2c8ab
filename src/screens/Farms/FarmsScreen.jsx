import { ActivityIndicator, StyleSheet } from 'react-native';
import AddButton from '../../components/AddButton';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import Screen from '../../components/Screen';
import { COLOR } from '../../constants/theme.js';
import { useAction } from '../../hooks/useAction.js';
import {
  useAccount,
  useIsOwner,
  useSelector,
  useSyncStatus,
  useUser,
} from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { selectFarms } from '../../store/selectors.js';
import HomeActions from '../Account/HomeActions';
import RenewalNotice from '../Subscription/RenewalNotice';
import InvitationCard from '../Team/InvitationCard';
import FarmCard from './FarmCard';

function NoFarms({ onCreate }) {
  const { t } = useWords();
  const isOwner = useIsOwner();
  const hasPulled = useSelector((state) => state.hasPulled);
  const problem = useSyncStatus('problem');
  if (!hasPulled && !problem) {
    return (
      <ActivityIndicator
        aria-label={t('farms.loading')}
        size="large"
        color={COLOR.frond}
        style={styles.wait}
      />
    );
  }
  const message = t(isOwner ? 'farms.emptyMessage' : 'farms.unassignedMessage');
  return (
    <EmptyState icon="palm" title={t('farms.emptyTitle')} message={message}>
      <Banner tone="warning" message={!hasPulled && t('farms.notFetched')} />
      {isOwner && <Button icon="add-circle" label={t('farms.create')} onPress={onCreate} />}
    </EmptyState>
  );
}

export default function FarmsScreen({ navigation }) {
  const { t } = useWords();
  const isOwner = useIsOwner();
  const farms = useSelector(selectFarms);
  const refreshing = useAction(useUser().sync.syncNow);

  const create = () => navigation.navigate('FarmEditor');
  const invitation = useAccount().invitations?.at(-1);
  return (
    <Screen bare title={t('farms.title')} actions={<HomeActions />}>
      <List
        items={farms}
        header={
          invitation ? (
            <InvitationCard key={invitation.memberId} invitation={invitation} />
          ) : (
            <RenewalNotice />
          )
        }
        renderItem={(farm) => (
          <FarmCard
            farm={farm}
            onPress={() => navigation.navigate('FarmHome', { farmId: farm.id })}
          />
        )}
        empty={invitation ? null : <NoFarms onCreate={create} />}
        refreshing={refreshing.busy}
        onRefresh={refreshing.run}
      />
      {isOwner && farms.length > 0 && <AddButton label={t('farms.create')} onPress={create} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wait: { flexGrow: 1 },
});

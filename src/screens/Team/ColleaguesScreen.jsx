import Card from '../../components/Card';
import List from '../../components/List';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import { useWords } from '../../hooks/useWords.js';
import MyPageRow from './MyPageRow';
import PresencePill from './PresencePill';
import { ROLE_ICONS } from './roles.js';
import { useCrew } from './useCrew.js';

/** A supervisor's view of the team: who is on this farm, and their own page. */
export default function ColleaguesScreen({ route }) {
  const { t } = useWords();
  return (
    <Screen bare title={t('team.title')}>
      <List
        items={useCrew(route.params.farmId).active}
        header={<MyPageRow />}
        renderItem={({ name, role, away }) => (
          <Card flush>
            <ListRow
              icon={ROLE_ICONS[role]}
              title={name}
              details={[t(`account.roles.${role}`)]}
              end={<PresencePill leave={away} />}
            />
          </Card>
        )}
      />
    </Screen>
  );
}

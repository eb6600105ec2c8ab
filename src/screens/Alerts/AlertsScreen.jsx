import { useEffect, useState } from 'react';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import { useAccount, useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { useAlerts, useSeenAlerts } from './useAlerts.js';

const LOOKS = {
  assigned: { icon: 'add-circle', tone: 'brand' },
  due: { icon: 'sunny', tone: 'warning' },
  overdue: { icon: 'alarm', tone: 'bad' },
  finished: { icon: 'checkmark-circle', tone: 'good' },
  expiring: { icon: 'document-text', tone: 'warning' },
};

/** The same alerts that the Notifier gives, for when notifications are denied, absent or missed. */
export default function AlertsScreen({ navigation }) {
  const { t } = useWords();
  const { store } = useUser();
  const { role } = useAccount();
  const { due, describe } = useAlerts();
  const [seenBefore] = useState(useSeenAlerts());
  useEffect(() => {
    // On a full phone they just stay marked as new.
    store
      .saveDraft(
        'seenAlerts',
        due.map(({ key }) => key),
      )
      .catch(() => {});
  }, [store, due]);

  function open({ task, farmId, memberId }) {
    if (!task) navigation.navigate('Person', { memberId });
    else if (role === 'worker') navigation.goBack();
    else navigation.navigate('Tasks', { farmId, taskId: task.id });
  }

  function renderAlert(alert) {
    const { title, body } = describe(alert);
    const end = seenBefore.has(alert.key) ? undefined : <Pill label={t('alerts.new')} />;
    return (
      <Card flush>
        <ListRow
          title={title}
          details={[body]}
          end={end}
          onPress={() => open(alert)}
          {...LOOKS[alert.kind]}
        />
      </Card>
    );
  }

  return (
    <Screen bare title={t('alerts.title')}>
      <List
        items={due}
        renderItem={renderAlert}
        empty={
          <EmptyState
            icon="notifications"
            title={t('alerts.emptyTitle')}
            message={t('alerts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

import { useState } from 'react';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import Sheet from '../../components/Sheet';
import { useAction } from '../../hooks/useAction.js';
import { useSession } from '../../hooks/useSession.js';
import { useSelector, useSyncStatus, useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { isRefused, withDependents } from '../../store/outbox.js';
import WriteCard from './WriteCard';

const MOST_LISTED = 30;

export default function SyncSheet({ onClose }) {
  const { t, explain, format } = useWords();
  const session = useSession();
  const { store, sync } = useUser();
  const state = useSelector((whole) => whole);
  const problem = useSyncStatus('problem');
  const syncedAt = useSyncStatus('syncedAt');
  const syncing = useAction(sync.syncNow);
  const [discardingId, setDiscardingId] = useState(null);

  const refusedFirst = [...state.writes].sort((a, b) => isRefused(state, b) - isRefused(state, a));
  const unlisted = refusedFirst.length - MOST_LISTED;
  const footer =
    problem === 'signedOut' ? (
      <Button label={t('sync.signInAgain')} onPress={session.signOut} />
    ) : (
      <Button icon="sync" label={t('sync.now')} busy={syncing.busy} onPress={syncing.run} />
    );

  return (
    <Sheet
      title={t('sync.title')}
      subtitle={syncedAt && t('sync.lastSynced', { time: format.moment(syncedAt) })}
      footer={footer}
      onClose={onClose}
    >
      {problem === 'unreachable' ? (
        <Banner tone="info" icon="cloud-offline" message={t('sync.unreachable')} />
      ) : (
        <Banner message={problem && explain({ code: problem })} />
      )}
      {refusedFirst.length === 0 && <Banner tone="good" message={t('sync.allSent')} />}
      {refusedFirst.slice(0, MOST_LISTED).map((write) => (
        <WriteCard key={write.id} write={write} onDiscard={() => setDiscardingId(write.id)} />
      ))}
      {unlisted > 0 && <AppText variant="detail">{t('sync.more', { count: unlisted })}</AppText>}
      {discardingId && (
        <ConfirmSheet
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage', { count: withDependents(state, discardingId).length })}
          confirmLabel={t('common.discard')}
          onConfirm={() => store.discard(discardingId)}
          onClose={() => setDiscardingId(null)}
        />
      )}
    </Sheet>
  );
}

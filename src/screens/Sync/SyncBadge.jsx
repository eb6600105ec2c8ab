import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Pill from '../../components/Pill';
import Touchable from '../../components/Touchable';
import { SPACE } from '../../constants/theme.js';
import { useHasSynced, useSelector, useSyncStatus } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { countPending, countRefused } from '../../store/selectors.js';
import { badgeFor } from './badgeFor.js';
import SyncSheet from './SyncSheet';

export default function SyncBadge() {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const { key, count, icon, tone } = badgeFor({
    refused: useSelector(countRefused),
    pending: useSelector(countPending),
    problem: useSyncStatus('problem'),
    hasSynced: useHasSynced(),
  });

  const status = t(key, { count });
  return (
    <>
      <Touchable
        label={t('sync.badge', { status })}
        onPress={() => setOpen(true)}
        style={styles.badge}
      >
        <Pill label={status} icon={icon} tone={tone} />
      </Touchable>
      {open && <SyncSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { justifyContent: 'center', paddingHorizontal: SPACE.sm },
});

import { useState } from 'react';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import OptionCard from '../../components/OptionCard';
import { useSession } from '../../hooks/useSession.js';
import { useIsOwner, useSelector } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

function SignOutSheet({ onClose }) {
  const { t } = useWords();
  const count = useSelector((state) => state.writes.length);
  return (
    <ConfirmSheet
      title={t('account.signOutTitle')}
      message={count > 0 ? t('account.signOutUnsent', { count }) : t('account.signOutMessage')}
      confirmLabel={t('account.signOut')}
      onConfirm={useSession().signOut}
      onClose={onClose}
    />
  );
}

function DeleteSheet({ onClose }) {
  const { t } = useWords();
  const [understood, setUnderstood] = useState(false);
  return (
    <ConfirmSheet
      title={t('account.deleteTitle')}
      message={t(useIsOwner() ? 'account.deleteOwner' : 'account.deleteStaff')}
      confirmLabel={t('account.deleteConfirm')}
      disabled={!understood}
      onConfirm={useSession().deleteAccount}
      onClose={onClose}
    >
      <OptionCard
        role="checkbox"
        title={t('account.understood')}
        chosen={understood}
        onPress={() => setUnderstood(!understood)}
      />
    </ConfirmSheet>
  );
}

export default function Leaving() {
  const { t } = useWords();
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  return (
    <>
      <Button
        kind="outline"
        icon="log-out-outline"
        label={t('account.signOut')}
        onPress={() => setAsking('signOut')}
      />
      <Button
        kind="plainDanger"
        icon="trash-outline"
        label={t('account.delete')}
        onPress={() => setAsking('delete')}
      />
      {asking === 'signOut' && <SignOutSheet onClose={close} />}
      {asking === 'delete' && <DeleteSheet onClose={close} />}
    </>
  );
}

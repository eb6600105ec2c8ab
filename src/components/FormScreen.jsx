import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWords } from '../hooks/useWords.js';
import Banner from './Banner';
import Button from './Button';
import ConfirmSheet from './ConfirmSheet';
import Screen from './Screen';

const GOING_BACK = ['GO_BACK', 'POP'];

/**
 * The screen around a `useForm`: a pinned save button, and a question before typing is thrown away.
 * Once the form is saved it goes back, or calls `onSaved`.
 */
export default function FormScreen({ form, saveLabel, onSaved, children, ...screen }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);

  usePreventRemove(form.dirty && !form.saved, ({ data: { action } }) =>
    GOING_BACK.includes(action.type) ? setLeaving(action) : navigation.dispatch(action),
  );

  const leave = useEffectEvent(() => (onSaved ?? navigation.goBack)());
  useEffect(() => {
    if (form.saved) leave();
  }, [form.saved]);

  const footer = (
    <>
      <Banner message={form.problem} />
      <Button label={saveLabel ?? t('common.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Screen footer={footer} {...screen}>
      {children}
      {leaving && (
        <ConfirmSheet
          title={t('common.unsavedTitle')}
          message={t('common.unsavedMessage')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useImperativeHandle, useRef, useState } from 'react';
import { useWords } from '../hooks/useWords.js';
import ConfirmSheet from './ConfirmSheet';

const GOING_BACK = ['GO_BACK', 'POP'];

/** Asks before Back throws typing away, `when` there is any, until its `ref` is told to stand down. */
export default function UnsavedGuard({ ref, when, title }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  const isOnDuty = useRef(true);
  useImperativeHandle(ref, () => ({ standDown: () => (isOnDuty.current = false) }));

  usePreventRemove(when, ({ data: { action } }) =>
    isOnDuty.current && GOING_BACK.includes(action.type)
      ? setLeaving(action)
      : navigation.dispatch(action),
  );

  return (
    leaving && (
      <ConfirmSheet
        title={title ?? t('common.unsavedTitle')}
        message={t('common.unsavedMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}

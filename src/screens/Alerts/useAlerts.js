import { useCallback, useMemo } from 'react';
import { documentTitle } from '../../../domain/team/documents.js';
import { useNow } from '../../hooks/useNow.js';
import { useToday } from '../../hooks/useToday.js';
import { useAccount, useSelector } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { alertsSelector } from '../../store/selectAlerts.js';

/** The user's `alerts`, those of them that are `due`, and `describe(alert)` for a title and body. */
export function useAlerts() {
  const { t, format, language } = useWords();
  const account = useAccount();
  const now = useNow();
  const today = useToday();
  const alerts = useSelector(useMemo(() => alertsSelector(account, now), [account, now]));

  const describe = useCallback(
    ({ kind, name, task, document }) => ({
      title: t(`alerts.kinds.${kind}`),
      body: task
        ? [format.brief(task.title), name].filter(Boolean).map(format.isolate).join('\n')
        : format.facts(
            documentTitle(document.title, language),
            name,
            t('documents.until', { day: format.shortDay(document.expiresOn) }),
          ),
    }),
    [t, format, language],
  );
  const due = useMemo(() => alerts.filter(({ day }) => day <= today).reverse(), [alerts, today]);
  return { alerts, due, describe };
}

export function useSeenAlerts() {
  const keys = useSelector((state) => state.drafts.seenAlerts);
  return useMemo(() => new Set(keys), [keys]);
}

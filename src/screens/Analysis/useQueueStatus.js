import { useStore } from 'zustand';
import { useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

const LOOKS = {
  failed: { icon: 'alert-circle', tone: 'bad' },
  analysing: { icon: 'sparkles', tone: 'info' },
  waiting: { icon: 'cloud-offline', tone: 'warning' },
};

/** Where a queued photo stands, as `{ state, title, icon, tone }`. */
export function useQueueStatus(queued) {
  const { t } = useWords();
  const { busy } = useStore(useUser().photoQueue);
  if (!queued) return undefined;
  const state = queued.problem ? 'failed' : busy ? 'analysing' : 'waiting';
  return { state, title: t(`analysis.states.${state}`), ...LOOKS[state] };
}

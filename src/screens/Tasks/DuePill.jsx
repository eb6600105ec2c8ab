import { dayOf } from '../../../domain/days.js';
import { statusOf } from '../../../domain/team/tasks.js';
import Pill from '../../components/Pill';
import { useTodayIn } from '../../hooks/useNow.js';
import { useWords } from '../../hooks/useWords.js';

const LOOKS = {
  open: { tone: 'neutral', icon: 'calendar' },
  today: { tone: 'warning', icon: 'sunny' },
  overdue: { tone: 'bad', icon: 'alarm' },
  done: { tone: 'good', icon: 'checkmark-circle' },
};

export default function DuePill({ task }) {
  const { t, format } = useWords();
  const todayIn = useTodayIn();
  const status = statusOf(task, todayIn);
  const state = status === 'open' && task.due === todayIn(task.timeZone) ? 'today' : status;
  const day = format.shortDay(status === 'done' ? dayOf(task.doneAt) : task.due);
  return <Pill label={t(`tasks.when.${state}`, { day })} {...LOOKS[state]} />;
}

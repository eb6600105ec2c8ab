import Pill from '../../components/Pill';
import { useWords } from '../../hooks/useWords.js';
import { HEALTH_LOOKS } from './health.js';

export default function HealthPill({ health }) {
  const { t } = useWords();
  return <Pill label={t(`palms.healths.${health}`)} {...HEALTH_LOOKS[health]} />;
}

import { useWords } from '../hooks/useWords.js';
import Pill from './Pill';

const LOOKS = {
  pending: { icon: 'time', tone: 'warning' },
  refused: { icon: 'alert-circle', tone: 'bad' },
};

/** Marks what has not reached the server. With no `status` it shows nothing. */
export default function UploadPill({ status }) {
  const { t } = useWords();
  return status ? <Pill label={t(`sync.${status}`)} {...LOOKS[status]} /> : null;
}

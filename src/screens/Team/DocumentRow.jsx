import { daysBetween } from '../../../domain/days.js';
import { documentTitle, WARNING_DAYS } from '../../../domain/team/documents.js';
import Pill from '../../components/Pill';
import RecordRow from '../../components/RecordRow';
import Row from '../../components/Row';
import { useToday } from '../../hooks/useToday.js';
import { useWords } from '../../hooks/useWords.js';

const [SOON, URGENT] = WARNING_DAYS;

export default function DocumentRow({ document, holder, onPress, children }) {
  const { t, format, language } = useWords();
  const count = daysBetween(useToday(), document.expiresOn);
  const tone = count <= URGENT ? 'bad' : 'warning';
  const warning =
    count < 0 ? 'documents.expired' : count === 0 ? 'documents.lastDay' : 'common.daysLeft';
  return (
    <RecordRow
      recordId={document.id}
      icon={document.photoPath ? 'document-attach' : 'document-text'}
      tone={count <= SOON ? tone : 'brand'}
      title={documentTitle(document.title, language)}
      details={[
        format.facts(holder, t('documents.until', { day: format.shortDay(document.expiresOn) })),
      ]}
      onPress={onPress}
    >
      {count <= SOON && (
        <Row>
          <Pill tone={tone} icon="alarm" label={t(warning, { count })} />
        </Row>
      )}
      {children}
    </RecordRow>
  );
}

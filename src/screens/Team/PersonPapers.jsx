import { daysOfLeave } from '../../../domain/team/leave.js';
import Photo from '../../components/Photo';
import RecordRow from '../../components/RecordRow';
import RowsCard from '../../components/RowsCard';
import Section from '../../components/Section';
import SectionAdd from '../../components/SectionAdd';
import { useWords } from '../../hooks/useWords.js';
import DocumentRow from './DocumentRow';

const LEAVE_ICONS = { annual: 'airplane', sick: 'medkit', unpaid: 'pause' };

const byDay = (records, field) => [...records].sort((a, b) => a[field].localeCompare(b[field]));

/** A person's documents and leave. They can be changed only if there is an `onEdit(route, params)`. */
export default function PersonPapers({ person, onEdit }) {
  const { t, format } = useWords();
  const opener = (editor, id) => onEdit && (() => onEdit(editor, { id }));
  const adder = (editor, label) => onEdit && <SectionAdd label={label} onPress={opener(editor)} />;
  return (
    <>
      <Section
        title={t('team.pages.documents')}
        action={adder('DocumentEditor', t('documents.add'))}
      >
        <RowsCard empty={t('documents.emptyTitle')}>
          {byDay(person.documents, 'expiresOn').map((document) => (
            <DocumentRow
              key={document.id}
              document={document}
              onPress={opener('DocumentEditor', document.id)}
            >
              {!onEdit && document.photoPath && (
                <Photo path={document.photoPath} label={t('documents.photo')} height={96} />
              )}
            </DocumentRow>
          ))}
        </RowsCard>
      </Section>
      <Section title={t('leave.title')} action={adder('LeaveEditor', t('leave.add'))}>
        <RowsCard empty={t('leave.none')}>
          {byDay(person.leave, 'from')
            .reverse()
            .map((leave) => (
              <RecordRow
                key={leave.id}
                recordId={leave.id}
                icon={LEAVE_ICONS[leave.type]}
                title={format.facts(
                  t(`leave.types.${leave.type}`),
                  t('common.days', { count: daysOfLeave(leave) }),
                )}
                details={[format.period(leave)]}
                onPress={opener('LeaveEditor', leave.id)}
              />
            ))}
        </RowsCard>
      </Section>
    </>
  );
}

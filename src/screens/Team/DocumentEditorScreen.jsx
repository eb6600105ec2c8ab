import { object } from 'yup';
import { DOCUMENT_FIELDS } from '../../../domain/records/members.js';
import { documentTitle, USUAL_DOCUMENTS } from '../../../domain/team/documents.js';
import Card from '../../components/Card';
import DateField from '../../components/DateField';
import FormScreen from '../../components/FormScreen';
import OpenPickerField from '../../components/OpenPickerField';
import PhotoField from '../../components/PhotoField';
import { useForm } from '../../hooks/useForm.js';
import { useRecordEditor } from '../../hooks/useRecordEditor.js';
import { useWords } from '../../hooks/useWords.js';
import PersonBanner from './PersonBanner';

export default function DocumentEditorScreen({ route }) {
  const { t, language } = useWords();
  const { memberId, id } = route.params;
  const { record, save, deletion } = useRecordEditor(memberId, 'documents', id);
  const form = useForm({
    schema: object(DOCUMENT_FIELDS),
    initialValues: record ?? { title: USUAL_DOCUMENTS[0], expiresOn: '', photoPath: null },
    onSave: save,
  });

  return (
    <FormScreen
      form={form}
      deletion={deletion}
      recordName={record?.title}
      title={t(id ? 'documents.edit' : 'documents.add')}
    >
      <PersonBanner memberId={memberId} />
      <Card>
        <OpenPickerField
          label={t('documents.kind')}
          options={USUAL_DOCUMENTS.map((value) => ({
            value,
            label: documentTitle(value, language),
          }))}
          otherLabel={t('documents.other')}
          own={{ label: t('documents.name') }}
          {...form.field('title')}
        />
        <DateField
          label={t('documents.expiresOn')}
          hint={t('documents.alertHint')}
          {...form.field('expiresOn')}
        />
        <PhotoField label={t('documents.photo')} {...form.field('photoPath')} />
      </Card>
    </FormScreen>
  );
}

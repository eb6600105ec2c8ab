import { object } from 'yup';
import { LEAVE_FIELDS, LEAVE_TYPES } from '../../../domain/records/members.js';
import { withRule } from '../../../domain/schemas.js';
import { daysOfLeave, leaveProblem } from '../../../domain/team/leave.js';
import Card from '../../components/Card';
import DateField from '../../components/DateField';
import FormScreen from '../../components/FormScreen';
import SegmentsField from '../../components/SegmentsField';
import { useForm } from '../../hooks/useForm.js';
import { useRecordEditor } from '../../hooks/useRecordEditor.js';
import { useToday } from '../../hooks/useToday.js';
import { useRecords } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import PersonBanner from './PersonBanner';

export default function LeaveEditorScreen({ route }) {
  const { t, format } = useWords();
  const today = useToday();
  const { memberId, id } = route.params;
  const others = useRecords(memberId, 'leave');
  const { record, save, deletion } = useRecordEditor(memberId, 'leave', id);
  const form = useForm({
    schema: object({
      ...LEAVE_FIELDS,
      to: withRule(LEAVE_FIELDS.to, (to, { from }) => leaveProblem({ id, from, to }, others)),
    }),
    initialValues: record ?? { type: 'annual', from: today, to: today },
    onSave: save,
  });

  const count = daysOfLeave(form.values);
  const types = LEAVE_TYPES.map((value) => ({ value, label: t(`leave.types.${value}`) }));
  return (
    <FormScreen
      form={form}
      deletion={deletion}
      recordName={record && format.period(record)}
      title={t(id ? 'leave.edit' : 'leave.add')}
    >
      <PersonBanner memberId={memberId} />
      <Card>
        <SegmentsField label={t('leave.type')} options={types} {...form.field('type')} />
        <DateField label={t('leave.from')} {...form.field('from')} />
        <DateField
          label={t('leave.to')}
          hint={count > 0 && t('common.days', { count })}
          {...form.field('to')}
        />
      </Card>
    </FormScreen>
  );
}

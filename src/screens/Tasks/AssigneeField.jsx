import { useNavigation } from '@react-navigation/native';
import { leaveOn } from '../../../domain/team/leave.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import PickerField from '../../components/PickerField';
import { useIsOwner } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { useCrew } from '../Team/useCrew.js';

/** Chooses among a farm's people, and shows who is away on the `day`. */
export default function AssigneeField({ farmId, day, ...field }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { byId, active } = useCrew(farmId);

  const chosen = byId.get(field.value);
  const absence = chosen && leaveOn(day, chosen.away);
  const options = [...new Set([...active, chosen])].filter(Boolean).map(({ id, name, away }) => ({
    value: id,
    label: leaveOn(day, away) ? `${name} · ${t('leave.away')}` : name,
  }));
  return (
    <>
      <PickerField
        label={t('tasks.assignee')}
        options={[{ value: '', label: t('common.choose') }, ...options]}
        {...field}
      />
      <Banner
        tone="warning"
        icon="airplane"
        message={absence && t('leave.awayThen', { period: format.period(absence) })}
      />
      {isOwner && active.length === 0 && (
        <Button
          kind="outline"
          icon="person-add"
          label={t('team.add')}
          onPress={() => navigation.navigate('PersonEditor', { farmId })}
        />
      )}
    </>
  );
}

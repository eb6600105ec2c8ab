import { useState } from 'react';
import { memberChanges } from '../../../domain/changes/teamChanges.js';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

const STEPS = {
  archive: {
    icon: 'archive-outline',
    changes: (id) => memberChanges.update(id, id, { archived: true }),
  },
  restore: { icon: 'refresh', changes: (id) => memberChanges.update(id, id, { archived: false }) },
  delete: { icon: 'trash-outline', changes: (id) => memberChanges.delete(id, id) },
};

/** Someone who leaves is archived. Only someone who was never paid can be deleted. */
export default function Departure({ person: { member, payItems } }) {
  const { t } = useWords();
  const { store } = useUser();
  const [asked, setAsked] = useState(null);
  const offered = [
    member.archived ? 'restore' : 'archive',
    ...(payItems.length === 0 ? ['delete'] : []),
  ];
  return (
    <>
      {offered.map((step) => (
        <Button
          key={step}
          kind={step === 'delete' ? 'plainDanger' : 'outline'}
          icon={STEPS[step].icon}
          label={t(`team.steps.${step}`)}
          onPress={() => setAsked(step)}
        />
      ))}
      {asked && (
        <ConfirmSheet
          kind={asked === 'restore' ? 'main' : 'danger'}
          title={member.name}
          message={t(`team.stepMessages.${asked}`)}
          confirmLabel={t(`team.steps.${asked}`)}
          onConfirm={() => store.write(STEPS[asked].changes(member.id))}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}

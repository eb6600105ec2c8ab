import { useState } from 'react';
import { deleteFarm } from '../../../domain/changes/farmChanges.js';
import { countPalms } from '../../../domain/palms/grove.js';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useGrove, useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

export default function DeleteFarmButton({ farm }) {
  const { t, format } = useWords();
  const { store } = useUser();
  const palms = t('common.palmCount', { count: countPalms(useGrove(farm.id)) });
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="plainDanger"
        icon="trash-outline"
        label={t('farms.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('farms.deleteTitle', { name: format.isolate(farm.name) })}
          message={t('farms.deleteMessage', { palms })}
          confirmLabel={t('farms.delete')}
          onConfirm={() => store.write(deleteFarm(farm.id))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

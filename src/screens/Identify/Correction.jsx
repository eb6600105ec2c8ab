import { useState } from 'react';
import { KNOWN_VARIETIES } from '../../../domain/varieties.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import PickerField from '../../components/PickerField';
import Sheet from '../../components/Sheet';
import { showToast } from '../../components/toast.js';
import { useAction } from '../../hooks/useAction.js';
import { useBarrier } from '../../hooks/useBarrier.js';
import { useServerCall } from '../../hooks/useServerCall.js';
import { useWords } from '../../hooks/useWords.js';
import { usePalmWords } from '../Palms/usePalmWords.js';

function CorrectionSheet({ farmId, result, onClose }) {
  const { t, language } = useWords();
  const { varietyLabel } = usePalmWords();
  const call = useServerCall();
  const [variety, setVariety] = useState(result.corrected ?? '');
  const saving = useAction(async () => {
    await call('correctIdentification', { farmId, id: result.id, variety });
    showToast(t('identify.learnt'));
    onClose();
  });

  // The runners-up are the likeliest, so they come first.
  const { compare } = new Intl.Collator(language);
  const varieties = new Set([
    ...result.alternatives.map((alternative) => alternative.variety),
    ...[...KNOWN_VARIETIES].sort((a, b) => compare(varietyLabel(a), varietyLabel(b))),
  ]);
  const options = [...varieties].map((value) => ({ value, label: varietyLabel(value) }));
  const footer = (
    <>
      <Banner message={saving.problem} />
      <Button
        label={t('common.save')}
        disabled={!variety}
        busy={saving.busy}
        onPress={saving.run}
      />
    </>
  );
  return (
    <Sheet title={t('identify.whichVariety')} onClose={onClose} footer={footer}>
      <PickerField
        label={t('palms.variety')}
        hint={t('identify.teaches')}
        options={[{ value: '', label: t('common.choose') }, ...options]}
        value={variety}
        onChange={setVariety}
      />
    </Sheet>
  );
}

export default function Correction(subject) {
  const { t } = useWords();
  const barrier = useBarrier();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        kind="outline"
        icon="create-outline"
        label={t('identify.correct')}
        disabled={Boolean(barrier)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CorrectionSheet onClose={() => setIsOpen(false)} {...subject} />}
    </>
  );
}

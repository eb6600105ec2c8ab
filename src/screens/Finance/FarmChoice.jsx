import { useState } from 'react';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { useWords } from '../../hooks/useWords.js';
import FarmsField from '../Team/FarmsField';

/** Says how many of the `total` farms a report covers, and opens a sheet to choose them. */
export default function FarmChoice({ total, ...field }) {
  const { t } = useWords();
  const [choosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);
  return (
    <>
      <Button
        kind="outline"
        icon="options"
        label={t('finance.report.farms', { chosen: field.value.length, total })}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet
          title={t('farms.title')}
          footer={<Button label={t('finance.report.show')} onPress={close} />}
          onClose={close}
        >
          <FarmsField {...field} />
        </Sheet>
      )}
    </>
  );
}

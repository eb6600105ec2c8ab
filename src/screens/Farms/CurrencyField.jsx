import { useState } from 'react';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useWords } from '../../hooks/useWords.js';
import SuggestedPicker from './SuggestedPicker';
import { useCurrencyOptions } from './useCurrencyOptions.js';

/** Asks before a saved currency is changed, because nothing is converted. */
export default function CurrencyField({ onChange, ...picker }) {
  const { t } = useWords();
  const [asked, setAsked] = useState(null);
  const { saved, suggested } = picker;

  const options = useCurrencyOptions(saved, suggested);

  const choose = (code) => (saved && code !== saved ? setAsked(code) : onChange(code));
  return (
    <>
      <SuggestedPicker
        label={t('farms.currency')}
        options={options}
        onChange={choose}
        {...picker}
      />
      {asked && (
        <ConfirmSheet
          kind="main"
          title={t('farms.currencyTitle', { to: asked })}
          message={t('farms.currencyMessage', { from: saved, to: asked })}
          confirmLabel={t('farms.currencyConfirm')}
          onConfirm={() => onChange(asked)}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}

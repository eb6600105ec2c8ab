import currencies from 'currency-codes';
import { useState } from 'react';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useWords } from '../../hooks/useWords.js';
import SuggestedPicker from './SuggestedPicker';

/** The currencies of date-growing countries come first, by name, and then every other by its code. */
export default function CurrencyField({ onChange, ...picker }) {
  const { t } = useWords();
  const [asked, setAsked] = useState(null);
  const { saved, suggested } = picker;

  const names = t('currencies', { returnObjects: true });
  const codes = new Set([...Object.keys(names), saved, suggested, ...currencies.codes()]);
  const options = [...codes].filter(Boolean).map((code) => ({
    value: code,
    label: code in names ? `${names[code]} · ${code}` : code,
  }));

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

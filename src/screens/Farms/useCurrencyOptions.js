import currencies from 'currency-codes';
import { useWords } from '../../hooks/useWords.js';

/** The currencies of date-growing countries come first, by name, and then every other by its code. */
export function useCurrencyOptions(...inUse) {
  const names = useWords().t('currencies', { returnObjects: true });
  const codes = new Set([...Object.keys(names), ...inUse.filter(Boolean), ...currencies.codes()]);
  return [...codes].map((code) => ({
    value: code,
    label: code in names ? `${names[code]} · ${code}` : code,
  }));
}

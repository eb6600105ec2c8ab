import PickerField from '../../components/PickerField';
import { useWords } from '../../hooks/useWords.js';

/** A choice that the farm's location suggests. Until one is `saved`, it can be left to the map (null). */
export default function SuggestedPicker({
  options,
  value,
  onChange,
  saved,
  suggested,
  hint,
  ...field
}) {
  const { t } = useWords();
  const unusedSuggestion =
    suggested !== value && options.find((option) => option.value === suggested);
  return (
    <PickerField
      options={saved ? options : [{ value: '', label: t('farms.fromLocation') }, ...options]}
      value={value ?? ''}
      onChange={(chosen) => onChange(chosen || null)}
      hint={unusedSuggestion ? t('farms.suggested', { name: unusedSuggestion.label }) : hint}
      {...field}
    />
  );
}

import { varietiesOf } from '../../../domain/palms/grove.js';
import { KNOWN_VARIETIES, matchVariety } from '../../../domain/varieties.js';
import OpenPickerField from '../../components/OpenPickerField';
import { useWords } from '../../hooks/useWords.js';
import { usePalmWords } from './usePalmWords.js';

/** The farm's own varieties come first, and then the rest of the known ones. */
export default function VarietyField({ grove, ...field }) {
  const { t, language } = useWords();
  const { varietyLabel } = usePalmWords();
  const toOption = (variety) => ({ value: variety ?? '', label: varietyLabel(variety) });

  const grown = varietiesOf(grove)
    .map((row) => row.variety)
    .filter(Boolean);
  const { compare } = new Intl.Collator(language);
  const others = KNOWN_VARIETIES.filter((id) => !grown.includes(id))
    .map(toOption)
    .sort((a, b) => compare(a.label, b.label));
  const known = matchVariety(field.value);

  return (
    <OpenPickerField
      label={t('palms.variety')}
      options={[...[null, ...grown].map(toOption), ...others]}
      otherLabel={t('palms.otherVariety')}
      own={{
        label: t('palms.varietyName'),
        hint: known && t('palms.countsAs', { name: varietyLabel(known) }),
      }}
      {...field}
    />
  );
}

import { HEALTH_STATES } from '../../../domain/records/palmFields.js';
import NumberField from '../../components/NumberField';
import SegmentsField from '../../components/SegmentsField';
import TextField from '../../components/TextField';
import { useWords } from '../../hooks/useWords.js';
import { HEALTH_LOOKS } from './health.js';
import VarietyField from './VarietyField';

/** The control for one of the inputs of `PALM_INPUTS`. */
export default function PalmField({ name, form, grove, hint }) {
  const { t } = useWords();
  const field = { label: t(`palms.${name}`), hint, ...form.field(name) };
  if (name === 'variety') return <VarietyField grove={grove} {...field} />;
  if (name === 'age') return <NumberField whole unit={t('palms.inYears')} {...field} />;
  if (name === 'notes') return <TextField multiline {...field} />;

  const options = HEALTH_STATES.map((value) => ({
    value,
    icon: HEALTH_LOOKS[value].icon,
    label: t(`palms.healths.${value}`),
  }));
  return <SegmentsField options={options} {...field} />;
}

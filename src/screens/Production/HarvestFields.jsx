import { parseNumber } from '../../../domain/numbers.js';
import { countPalmSet } from '../../../domain/palms/palmSet.js';
import { WEIGHED_PER } from '../../../domain/production/inputs.js';
import { totalKg } from '../../../domain/production/weights.js';
import { GRADES } from '../../../domain/records/harvests.js';
import Card from '../../components/Card';
import DateField from '../../components/DateField';
import NumberField from '../../components/NumberField';
import PickerField from '../../components/PickerField';
import SegmentsField from '../../components/SegmentsField';
import { useToday } from '../../hooks/useToday.js';
import { useWords } from '../../hooks/useWords.js';
import { useHarvestWords } from './useHarvestWords.js';

export default function HarvestFields({ form, palms }) {
  const { t } = useWords();
  const { gradeLabel } = useHarvestWords();
  const today = useToday();
  const count = countPalmSet(palms);
  const total = totalKg({ kg: parseNumber(form.values.kg), per: form.values.per, palms });
  return (
    <Card>
      {count > 1 && (
        <SegmentsField
          label={t('production.weighed')}
          options={WEIGHED_PER.map((value) => ({ value, label: t(`production.per.${value}`) }))}
          {...form.field('per')}
        />
      )}
      <NumberField
        label={t('production.weight')}
        unit={t('production.kgUnit')}
        hint={count > 1 && total > 0 && t('production.split', { total, each: total / count })}
        {...form.field('kg')}
      />
      <PickerField
        label={t('production.grade')}
        options={GRADES.map((value) => ({ value, label: gradeLabel(value) }))}
        {...form.field('grade')}
      />
      <DateField label={t('common.date')} latest={today} {...form.field('date')} />
    </Card>
  );
}

import { memo } from 'react';
import { parseNumber } from '../../../domain/numbers.js';
import { selectPalms } from '../../../domain/palms/selection.js';
import { DOUBTFUL_KG_A_PALM, WEIGHED_PER } from '../../../domain/production/inputs.js';
import { totalKg } from '../../../domain/production/weights.js';
import { GRADES } from '../../../domain/records/harvests.js';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import DateField from '../../components/DateField';
import NumberField from '../../components/NumberField';
import PickerField from '../../components/PickerField';
import SegmentsField from '../../components/SegmentsField';
import { useToday } from '../../hooks/useToday.js';
import { useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import PalmSelector from '../Palms/PalmSelector';
import { useHarvestWords } from './useHarvestWords.js';

/** For `onePalm`'s share, the palm cannot be changed. */
export default memo(function HarvestFields({ farmId, field, onePalm }) {
  const { t } = useWords();
  const { gradeLabel } = useHarvestWords();
  const today = useToday();
  const selection = field('selection');
  const { palms, count } = selectPalms(useGrove(farmId), selection.value);
  const total = totalKg({ kg: parseNumber(field('kg').value), per: field('per').value, palms });
  return (
    <>
      {onePalm ? (
        <Banner
          tone="brand"
          icon="palm"
          message={t('production.thisPalmOnly', { number: selection.value.text })}
        />
      ) : (
        <Card>
          <PalmSelector farmId={farmId} {...selection} />
        </Card>
      )}
      <Card>
        {count > 1 && (
          <SegmentsField
            label={t('production.weighed')}
            options={WEIGHED_PER.map((value) => ({ value, label: t(`production.per.${value}`) }))}
            {...field('per')}
          />
        )}
        <NumberField
          label={t('production.weight')}
          unit={t('production.kgUnit')}
          hint={count > 1 && total > 0 && t('production.split', { total, each: total / count })}
          {...field('kg')}
        />
        <Banner
          tone="warning"
          message={
            count > 0 &&
            total / count > DOUBTFUL_KG_A_PALM &&
            t('production.doubtful', { kg: DOUBTFUL_KG_A_PALM })
          }
        />
        <PickerField
          label={t('production.grade')}
          options={GRADES.map((value) => ({ value, label: gradeLabel(value) }))}
          {...field('grade')}
        />
        <DateField label={t('common.date')} latest={today} {...field('date')} />
      </Card>
    </>
  );
});

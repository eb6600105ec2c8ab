import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useWords } from '../../hooks/useWords.js';
import { hasChanges } from './editor/plan.js';
import { useSavePlan } from './editor/useSavePlan.js';
import FarmFigures from './FarmFigures';

export default function PalmsStep({ farm, editor }) {
  const { t } = useWords();
  const { plan, shown, spacingM } = editor;
  const saving = useSavePlan(farm, plan);
  const count = plan.grid?.palms.length;

  return (
    <>
      <FarmFigures
        palmCount={shown.palms.length}
        spacingM={spacingM}
        rings={plan.rings}
        region={farm.region}
      />
      <Banner message={saving.problem} />
      <Button
        icon="checkmark"
        label={count ? t('map.savePalms', { count }) : t('map.saveChanges')}
        busy={saving.busy}
        disabled={!hasChanges(plan)}
        onPress={saving.run}
      />
    </>
  );
}

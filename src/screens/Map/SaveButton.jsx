import Button from '../../components/Button';
import { useWords } from '../../hooks/useWords.js';
import { hasChanges } from './editor/plan.js';
import { obstacleToSaving } from './editor/planChanges.js';

export default function SaveButton({ editor, saving, short, style }) {
  const { t } = useWords();
  const { plan, shown } = editor;
  const count = shown.newCount;
  const label = count > 0 ? t('map.savePalms', { count }) : t('map.saveChanges');
  const refusal = obstacleToSaving(plan, shown);
  return (
    <Button
      icon="checkmark"
      label={short ? t('common.save') : label}
      busy={saving.busy}
      disabled={!hasChanges(plan)}
      onPress={() => (refusal ? editor.choose({ refusal }) : saving.run(plan, count))}
      style={style}
    />
  );
}

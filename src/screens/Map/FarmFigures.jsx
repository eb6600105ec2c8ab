import Figures from '../../components/Figures';
import { useWords } from '../../hooks/useWords.js';
import { useAreaFigure } from './useAreaFigure.js';

export default function FarmFigures({ palmCount, spacingM, rings, region }) {
  const { t, format } = useWords();
  const area = useAreaFigure(rings, region);

  return (
    <Figures
      figures={[
        { value: format.number(palmCount), label: t('map.palms') },
        { value: format.number(spacingM), label: t('map.metresApart') },
        area,
      ]}
    />
  );
}

import { StyleSheet } from 'react-native';

import Figures from '../../components/Figures';
import { useWords } from '../../hooks/useWords.js';
import { useAreaFigures } from './useAreaFigures.js';

export default function FarmFigures({ palmCount, spacings, rings, region }) {
  const { t, format } = useWords();
  const [area] = useAreaFigures(rings, region);
  const apart =
    spacings.length > 1
      ? format.ranges([[Math.min(...spacings), Math.max(...spacings)]])
      : String(spacings[0] ?? '–');

  return (
    <Figures
      figures={[
        { value: format.number(palmCount), label: t('map.palms') },
        { value: apart, label: t('map.metresApart') },
        area,
      ]}
      style={styles.figures}
    />
  );
}

const styles = StyleSheet.create({
  figures: { flex: 1, alignSelf: 'center' },
});

import Segments from '../../components/Segments';
import Sheet from '../../components/Sheet';
import { useWords } from '../../hooks/useWords.js';

const SIDES = [
  ['northWest', 'northEast'],
  ['southWest', 'southEast'],
];

/** The four corners, placed as they lie on the map in every language. */
export default function StartCornerSheet({ value, onChange, onClose }) {
  const { t, isRtl } = useWords();
  const optionOf = (corner) => ({
    value: corner,
    icon: corner === value ? 'flag' : 'flag-outline',
    label: t(`map.start.${corner}`),
  });

  function choose(corner) {
    if (corner !== value) onChange(corner);
    onClose();
  }

  return (
    <Sheet title={t('map.start.title')} subtitle={t('map.start.subtitle')} onClose={onClose}>
      {SIDES.map(([west, east]) => (
        <Segments
          key={west}
          label={t('map.start.title')}
          options={(isRtl ? [east, west] : [west, east]).map(optionOf)}
          value={value}
          onChange={choose}
        />
      ))}
    </Sheet>
  );
}

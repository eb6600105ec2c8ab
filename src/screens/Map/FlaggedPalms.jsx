import { useState } from 'react';
import { View } from 'react-native';

import { rangesOf } from '../../../domain/ranges.js';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import { useWords } from '../../hooks/useWords.js';
import { usePalmWords } from '../Palms/usePalmWords.js';

const RANGES_IN_BANNER = 3;
const MOST_ROWS = 40;

/** A warning about palms that are 'outside' or 'crowded'. It opens a list that leads to each. */
export default function FlaggedPalms({ reason, palms, onChoose }) {
  const { t, format } = useWords();
  const { palmTitle } = usePalmWords();
  const [isOpen, setIsOpen] = useState(false);
  const numbers = rangesOf(palms.map(({ number }) => number));
  const title = t(`map.flags.${reason}.title`, { palms: palms.length });

  function choose(palm) {
    setIsOpen(false);
    onChoose(palm);
  }

  return (
    <>
      <Touchable label={title} onPress={() => setIsOpen(true)}>
        <Banner
          tone="warning"
          icon="list"
          message={`${title}: ${format.ranges(numbers, RANGES_IN_BANNER)}`}
        />
      </Touchable>
      {isOpen && (
        <Sheet
          title={title}
          subtitle={t(`map.flags.${reason}.advice`)}
          onClose={() => setIsOpen(false)}
        >
          {palms.length > MOST_ROWS && <AppText>{format.ranges(numbers, Infinity)}</AppText>}
          <View>
            {[...palms]
              .sort((a, b) => a.number - b.number)
              .slice(0, MOST_ROWS)
              .map((palm, at) => (
                <ListRow
                  key={palm.index}
                  icon="palm"
                  title={palmTitle(palm)}
                  parted={at > 0}
                  onPress={() => choose(palm)}
                />
              ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

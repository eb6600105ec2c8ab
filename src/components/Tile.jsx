import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme.js';
import AppText from './AppText';
import Card from './Card';
import Disc from './Disc';

/** A way into a feature, with one live `fact` from it. Tiles fill a wrapping row, two or three across. */
export default function Tile({ icon, tone, title, fact, narrow, onPress }) {
  return (
    <Card onPress={onPress} style={[styles.tile, narrow && styles.narrow]}>
      <Disc icon={icon} tone={tone} />
      <AppText variant={narrow ? 'label' : 'strong'} centered>
        {title}
      </AppText>
      {fact ? (
        <AppText variant="caption" centered>
          {fact}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.xs,
  },
  narrow: { flexBasis: '25%' },
});

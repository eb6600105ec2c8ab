import { StyleSheet, View } from 'react-native';
import { COLOR, SPACE } from '../constants/theme.js';
import AppText from './AppText';
import Disc from './Disc';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A disc, a title over any `details`, and something at the `end`: by default a chevron, if the row
 * can be tapped. A `parted` row has a hairline above it.
 */
export default function ListRow({
  icon,
  tone,
  title,
  details = [],
  end,
  parted,
  style,
  children,
  ...rest
}) {
  const Box = rest.onPress ? Touchable : View;
  return (
    <Box style={[styles.row, parted && styles.parted, style]} {...rest}>
      {icon && <Disc icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        {details.filter(Boolean).map((detail, index) => (
          <AppText key={index} variant="detail">
            {detail}
          </AppText>
        ))}
        {children}
      </View>
      {end ?? (rest.onPress && <Icon name="chevron-forward" size={20} color={COLOR.quiet} />)}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  parted: { borderTopWidth: 1, borderColor: COLOR.hairline },
  texts: { flex: 1, gap: 2 },
});

import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { COLOR, RADIUS, SHADOW, SPACE } from '../../constants/theme.js';

/** An icon over a word: in a ToolRow, or `floating` on the map. One that stays on says `isOn`. */
export default function MapTool({ icon, iconStyle, label, floating, danger, isOn, onPress }) {
  const color = danger ? COLOR.danger : COLOR.forest;
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.tool, floating ? styles.floating : styles.inRow, isOn && styles.on]}
    >
      <View style={iconStyle}>
        <Icon name={icon} size={20} color={color} />
      </View>
      <AppText variant="tag" color={color} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
    borderRadius: RADIUS.card,
  },
  inRow: { flex: 1, backgroundColor: COLOR.page, borderWidth: 1, borderColor: COLOR.hairline },
  floating: {
    flexShrink: 1,
    paddingHorizontal: SPACE.sm,
    backgroundColor: COLOR.card,
    ...SHADOW.floating,
  },
  on: { backgroundColor: COLOR.lime },
});

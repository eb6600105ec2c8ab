import { StyleSheet } from 'react-native';
import { fontStyle } from '../constants/fonts.js';
import { COLOR, RADIUS, SPACE, TYPE } from '../constants/theme.js';
import { useWords } from '../hooks/useWords.js';
import PlatformPicker from './PlatformPicker';

export default function OptionPicker(picker) {
  const { lineHeight, ...font } = fontStyle(useWords().language, TYPE.body);
  return <PlatformPicker style={[styles.menu, font]} {...picker} />;
}

const styles = StyleSheet.create({
  menu: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    marginHorizontal: SPACE.sm,
    borderWidth: 0,
    borderRadius: RADIUS.card,
    backgroundColor: COLOR.card,
    color: COLOR.forest,
  },
});

import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { COLOR, SPACE } from '../constants/theme.js';
import { useAndroidBack } from '../hooks/useAndroidBack.js';
import { useWords } from '../hooks/useWords.js';
import { inputBox } from './Field';
import Icon from './Icon';
import IconButton from './IconButton';
import TextBox from './TextBox';

export default function SearchField(input) {
  const { t } = useWords();
  const clear = () => input.onChange('');
  useAndroidBack(useIsFocused() && input.value !== '', clear);
  return (
    <View style={[inputBox(), styles.box]}>
      <Icon name="search" size={20} color={COLOR.quiet} />
      <TextBox placeholder={input.label} enterKeyHint="search" autoCorrect={false} {...input} />
      {input.value ? (
        <IconButton
          icon="close-circle"
          color={COLOR.quiet}
          label={t('common.clear')}
          onPress={clear}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingStart: SPACE.md },
});

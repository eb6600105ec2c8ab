import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { COLOR, SPACE } from '../constants/theme.js';
import { useAndroidBack } from '../hooks/useAndroidBack.js';
import { useWords } from '../hooks/useWords.js';
import Icon from './Icon';
import IconButton from './IconButton';
import TextBox from './TextBox';

export default function SearchField(input) {
  const { t } = useWords();
  const clear = () => input.onChange('');
  useAndroidBack(useIsFocused() && input.value !== '', clear);
  return (
    <TextBox
      placeholder={input.label}
      enterKeyHint="search"
      autoCorrect={false}
      boxStyle={styles.box}
      start={<Icon name="search" size={20} color={COLOR.quiet} />}
      end={
        input.value ? (
          <IconButton
            icon="close-circle"
            color={COLOR.quiet}
            label={t('common.clear')}
            onPress={clear}
          />
        ) : null
      }
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  box: { paddingStart: SPACE.md },
});

import { View } from 'react-native';
import AppText from '../../components/AppText';
import { COLOR } from '../../constants/theme.js';

export default function StepHeading({ title, message }) {
  return (
    <View>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color={COLOR.quiet}>{message}</AppText>
    </View>
  );
}

import { useEffect } from 'react';
import { View } from 'react-native';
import { SPACE } from '../constants/theme.js';
import Banner from './Banner';
import { liftToasts } from './toast.js';

function UnderToasts({ children }) {
  useEffect(() => () => liftToasts(0), []);
  return (
    <View onLayout={({ nativeEvent }) => liftToasts(nativeEvent.layout.height + SPACE.sm)}>
      {children}
    </View>
  );
}

/** A message above a screen's pinned button. Toasts, which stand there, move up to leave it clear. */
export default function FooterBanner({ message, tone }) {
  if (!message) return null;
  return (
    <UnderToasts>
      <Banner message={message} tone={tone} />
    </UnderToasts>
  );
}

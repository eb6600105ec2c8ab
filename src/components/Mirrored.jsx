import { Platform, View } from 'react-native';
import { useWords } from '../hooks/useWords.js';

/** Lays out all inside it in the language's direction, and follows a change without a restart. */
export default function Mirrored({ style, children }) {
  const { direction } = useWords();
  return (
    <View dir={direction} style={[{ flex: 1 }, Platform.OS !== 'web' && { direction }, style]}>
      {children}
    </View>
  );
}

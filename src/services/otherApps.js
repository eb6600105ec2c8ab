import { setStringAsync } from 'expo-clipboard';
import { Linking, Share } from 'react-native';
import { Refusal } from '../../domain/refusal.js';

/** Hands a link or a text to the phone's other apps. Each rejects with a Refusal if it cannot. */
export const otherApps = {
  async open(url) {
    try {
      await Linking.openURL(url);
    } catch {
      throw new Refusal('noApp');
    }
  },

  async share(message) {
    try {
      await Share.share({ message });
    } catch (error) {
      // This is how a browser reports that the user closed the sheet.
      if (error.name !== 'AbortError') throw new Refusal('cannotShare');
    }
  },

  async copy(text) {
    if (!(await setStringAsync(text))) throw new Refusal('cannotCopy');
  },
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Refusal } from '../../domain/refusal.js';
import { erase, find, keep } from './fileArea';

const UNSENT = 'dev/unsentPhoto/';
const RETRY_MS = 3000;

/** A MediaStore that keeps photos in the app's file area, and copies them to the dev server. */
export function createMediaStore(serverUrl) {
  async function request(path, options) {
    const response = await fetch(`${serverUrl}/${encodeURIComponent(path)}`, options);
    if (!response.ok) throw new Error(`The dev server answered ${response.status}.`);
    return response.text();
  }

  async function sendUnsent() {
    for (const key of (await AsyncStorage.getAllKeys()).filter((each) => each.startsWith(UNSENT))) {
      const path = key.slice(UNSENT.length);
      await request(path, { method: 'POST', body: await find(path) });
      await AsyncStorage.removeItem(key);
    }
  }
  const sendLater = () => setTimeout(() => sendUnsent().then(sendLater, sendLater), RETRY_MS);
  sendLater();

  return {
    async save(uri) {
      const path = randomUUID();
      try {
        await keep(path, uri);
        await AsyncStorage.setItem(UNSENT + path, '');
      } catch {
        throw new Refusal('storageFull');
      }
      return path;
    },
    async remove(path) {
      await request(path, { method: 'DELETE' });
      await AsyncStorage.removeItem(UNSENT + path);
      await erase(encodeURIComponent(path));
    },
    get: async (path) => (await find(encodeURIComponent(path))) ?? request(path),
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { openDisk } from '../store/disk.js';
import { LANGUAGES } from './languages.js';

const phone = openDisk(AsyncStorage, 'phone');

function deviceLanguage() {
  const preferred = getLocales().map((locale) => locale.languageCode);
  return preferred.find((language) => language in LANGUAGES) ?? 'en';
}

/** The language in use: the one chosen on this phone, or else the device's. Null until it is read. */
export const useLanguage = create(() => null);

export async function loadLanguage() {
  const chosen = await phone.read('language').catch(() => null);
  useLanguage.setState(chosen ?? deviceLanguage());
}

export function chooseLanguage(language) {
  useLanguage.setState(language);
  // On a full phone the choice still holds until the app closes.
  phone.save('language', language).catch(() => {});
}

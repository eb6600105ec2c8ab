import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Mirrored from '../components/Mirrored';
import SecondTapGuard from '../components/SecondTapGuard';
import ToastHost from '../components/ToastHost';
import { FONT_FILES } from '../constants/fonts.js';
import { COLOR, PHONE_WIDTH } from '../constants/theme.js';
import { WordsContext } from '../hooks/useWords.js';
import ar from '../i18n/ar/index.js';
import { createWords } from '../i18n/createWords.js';
import en from '../i18n/en/index.js';
import { loadLanguage, useLanguage } from '../i18n/languageChoice.js';
import ur from '../i18n/ur/index.js';

const TRANSLATIONS = { en, ar, ur };

function describePage({ t, language, direction }) {
  Object.assign(document.documentElement, { lang: language, dir: direction });
  document.title = t('common.appName');
}

/** What every screen stands on: fonts, language, direction, toasts and a phone's proportions. */
export default function AppFrame({ children }) {
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const language = useLanguage();
  const words = useMemo(
    () => language && createWords(language, TRANSLATIONS[language]),
    [language],
  );

  useEffect(() => {
    loadLanguage();
  }, []);
  useEffect(() => {
    if (words && Platform.OS === 'web') describePage(words);
  }, [words]);

  return (
    <SafeAreaProvider style={styles.window}>
      <StatusBar style="light" />
      {words && (fontsLoaded || fontError) && (
        <WordsContext value={words}>
          <View role="main" style={styles.phone}>
            <Mirrored>
              {children}
              <ToastHost />
            </Mirrored>
          </View>
          <SecondTapGuard />
        </WordsContext>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { alignItems: 'center', backgroundColor: COLOR.forest, overflow: 'hidden' },
  phone: { flex: 1, width: '100%', maxWidth: PHONE_WIDTH, overflow: 'hidden' },
});

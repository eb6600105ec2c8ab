import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { Refusal } from '../../domain/refusal.js';

const LOCALES = { en: 'en-US', ar: 'ar-SA', ur: 'ur-PK' };

const PROBLEMS = {
  'not-allowed': 'microphoneDenied',
  'language-not-supported': 'speechLanguage',
  'no-speech': 'nothingHeard',
  'speech-timeout': 'nothingHeard',
};

// Loaded late, because the library throws wherever its native half is missing, as it is in Expo Go.
const loadRecogniser = async () =>
  (await import('expo-speech-recognition')).ExpoSpeechRecognitionModule;

let lateStart;

/** iOS reports the end at once if it is stopped while still starting, and then opens the microphone. */
function stopOnRelease(recogniser, signal) {
  signal.addEventListener('abort', () => recogniser.stop());
  lateStart?.remove();
  lateStart = recogniser.addListener('start', () => signal.aborted && recogniser.stop());
}

function transcribe(recogniser, { language, signal, onWords }) {
  return new Promise((resolve, reject) => {
    const phrases = [];
    const listeners = Object.entries({
      result({ isFinal, results: [best] }) {
        const phrase = best?.transcript.trim();
        if (!phrase) return;
        onWords([...phrases, phrase].join(' '));
        if (isFinal) phrases.push(phrase);
      },
      error: ({ error }) => reject(new Refusal(PROBLEMS[error] ?? 'speechUnavailable')),
      end() {
        for (const listener of listeners) listener.remove();
        resolve();
      },
    }).map(([event, listener]) => recogniser.addListener(event, listener));

    stopOnRelease(recogniser, signal);
    recogniser.start({
      lang: LOCALES[language],
      interimResults: true,
      continuous: true,
      recordingOptions: { persist: false },
    });
  });
}

/** The phone's or the browser's own recogniser. Only words reach the app, never sound. */
export const speech = {
  async isAvailable() {
    if (Platform.OS !== 'web' && !requireOptionalNativeModule('ExpoSpeechRecognition'))
      return false;
    return (await loadRecogniser()).isRecognitionAvailable();
  },

  /** Takes `{ language, signal, onWords }`, and reports all that was said so far until it is aborted. */
  async listen(options) {
    const recogniser = await loadRecogniser();
    if (!(await recogniser.requestPermissionsAsync()).granted)
      throw new Refusal('microphoneDenied');
    // Answering the permission prompt takes the thumb off the button.
    if (!options.signal.aborted) await transcribe(recogniser, options);
  },
};

import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { setImmediate } from 'node:timers/promises';
import { speech } from '../../src/services/speech.js';

jest.mock('expo-speech-recognition', () => {
  const events = new (jest.requireActual('node:events').EventEmitter)();
  return {
    ExpoSpeechRecognitionModule: {
      requestPermissionsAsync: async () => ({ granted: true }),
      start: jest.fn(),
      stop: jest.fn(),
      emit: (event, detail) => events.emit(event, detail),
      addListener(event, listener) {
        events.on(event, listener);
        return { remove: () => events.off(event, listener) };
      },
    },
  };
});

async function hold(language) {
  const button = new AbortController();
  const listening = speech.listen({ language, signal: button.signal, onWords() {} });
  await setImmediate();
  return { listening, release: () => button.abort() };
}

test('with no native recogniser, as in Expo Go, speech is not offered', async () => {
  expect(await speech.isAvailable()).toBe(false);
});

test('a microphone that opens after the button was let go is closed again', async () => {
  const { listening, release } = await hold('ar');
  release();
  recogniser.emit('end');
  await listening;
  recogniser.stop.mockClear();

  recogniser.emit('start');
  expect(recogniser.stop).toHaveBeenCalledTimes(1);

  await hold('ar');
  recogniser.emit('start');
  expect(recogniser.stop).toHaveBeenCalledTimes(1);
  recogniser.emit('end');
});

test('a language that the phone cannot hear is named as the reason', async () => {
  const { listening } = await hold('ur');
  recogniser.emit('error', { error: 'language-not-supported' });
  await expect(listening).rejects.toMatchObject({ code: 'speechLanguage' });
});

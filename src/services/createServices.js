import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import * as SplashScreen from 'expo-splash-screen';
import { customRandom } from 'nanoid';
import { AppState } from 'react-native';
import { parseAddress } from '../../domain/address.js';
import { ID_ALPHABET, ID_LENGTH } from '../../domain/schemas.js';
import { createBackend } from './backend.js';
import { clock } from './clock.js';
import { location } from './location.js';
import { otherApps } from './otherApps.js';
import { photos } from './photos.js';
import { becomeSoleInstance } from './soleInstance';
import { speech } from './speech.js';

const network = {
  isConnected: async () => (await getNetworkStateAsync()).isConnected,
  onReconnect: (listener) =>
    addNetworkStateListener(({ isConnected }) => isConnected && listener()),
};

const appState = {
  onChange: (listener) =>
    AppState.addEventListener('change', (state) => listener(state === 'active')),
};

function phoneNumberIn(setting) {
  const { kind, value } = parseAddress(setting);
  return kind === 'phone' ? value : undefined;
}

/** Keeps the splash up while the fonts and the saved farms load. Gives the way to end it. */
function holdSplash() {
  SplashScreen.preventAutoHideAsync();
  return SplashScreen.hide;
}

/**
 * Everything outside the app, in one object. An entry point hands in `firebase`, the `MapCanvas`, and
 * any of these interfaces. Whatever needs one that is absent is not offered.
 *
 * - `mediaStore`: `save(uri)` keeps a photo, also offline, and resolves to a path. `get(path)` resolves
 *   to its data URI on any phone that may read the photo's record, and rejects if it is not there yet.
 *   `remove(path)` erases it everywhere.
 * - `billing`: `getStatus()` resolves to the store's `{ tier, expiresAt, prices }`, with each paid tier's
 *   price as text. `purchase(tier)` and `restore()` resolve to a proof for the server, or null.
 * - `notifier`: `schedule(at, title, body)` resolves to an id for `cancel(id)`, fires at once if `at`
 *   (in milliseconds) has come, and rejects if notifications are denied.
 * - `mappingPhone`: the number, with its country code, to which mapping requests are addressed.
 */
export function createServices({ firebase, mappingPhone, ...handedIn }) {
  return {
    backend: createBackend(firebase),
    storage: AsyncStorage,
    newId: customRandom(ID_ALPHABET, ID_LENGTH, (size) => getRandomValues(new Uint8Array(size))),
    country: getLocales()[0].regionCode,
    clock,
    network,
    appState,
    location,
    photos,
    speech,
    otherApps,
    mappingPhone: phoneNumberIn(mappingPhone),
    becomeSoleInstance,
    hideSplash: holdSplash(),
    ...handedIn,
  };
}

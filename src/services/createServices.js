import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { customRandom } from 'nanoid';
import { AppState } from 'react-native';
import { ID_ALPHABET, ID_LENGTH } from '../../domain/schemas.js';
import { createBackend } from './backend.js';
import { clock } from './clock.js';
import { location } from './location.js';
import { becomeSoleInstance } from './soleInstance';

const network = {
  onReconnect: (listener) =>
    addNetworkStateListener(({ isConnected }) => isConnected && listener()),
};

const appState = {
  onChange: (listener) =>
    AppState.addEventListener('change', (state) => listener(state === 'active')),
};

/** Everything outside the app, in one object. An entry point hands in what differs between builds. */
export function createServices({ firebase, ...handedIn }) {
  return {
    backend: createBackend(firebase),
    storage: AsyncStorage,
    newId: customRandom(ID_ALPHABET, ID_LENGTH, (size) => getRandomValues(new Uint8Array(size))),
    country: getLocales()[0].regionCode,
    clock,
    network,
    appState,
    location,
    becomeSoleInstance,
    ...handedIn,
  };
}

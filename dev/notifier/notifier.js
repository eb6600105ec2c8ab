import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

const SCHEDULED = 'dev/scheduledAlert/';
const SHOWN_MS = 4000;

/** The alerts that have just fired. */
export const useFiredAlerts = create(() => ({ alerts: [] }));

function show(alert) {
  const edit = (change) => useFiredAlerts.setState(({ alerts }) => ({ alerts: change(alerts) }));
  edit((alerts) => [...alerts, alert]);
  setTimeout(edit, SHOWN_MS, (alerts) => alerts.filter((other) => other !== alert));
}

export async function fireDueAlerts() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(SCHEDULED));
  for (const [key, text] of await AsyncStorage.multiGet(keys)) {
    const alert = JSON.parse(text);
    if (!alert || alert.at > Date.now()) continue;
    await AsyncStorage.removeItem(key);
    show({ key, ...alert });
  }
}

/** A Notifier that records alerts in storage. The NotificationTray fires them while the app is open. */
export const notifier = {
  async schedule(at, title, body) {
    const id = randomUUID();
    await AsyncStorage.setItem(SCHEDULED + id, JSON.stringify({ at, title, body }));
    return id;
  },
  cancel: (id) => AsyncStorage.removeItem(SCHEDULED + id),
};

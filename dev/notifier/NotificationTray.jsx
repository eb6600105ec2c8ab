import { useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { fontStyle } from '../../src/constants/fonts.js';
import { COLOR, RADIUS, SHADOW, SPACE, TYPE } from '../../src/constants/theme.js';
import { fireDueAlerts, useFiredAlerts } from './notifier.js';

const CHECK_MS = 1000;
const MOST_SHOWN = 2;

/** Stands where the phone's own notifications would. */
export default function NotificationTray() {
  const { alerts } = useFiredAlerts();
  useEffect(() => {
    const timer = setInterval(fireDueAlerts, CHECK_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View role="log" style={styles.tray}>
      {alerts.slice(-MOST_SHOWN).map(({ key, title, body }) => (
        <View key={key} style={styles.alert}>
          <Text style={fontStyle('ar', TYPE.label)}>{title}</Text>
          <Text style={fontStyle('ar', TYPE.detail)}>{body}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    position: 'absolute',
    top: SPACE.xs,
    start: 0,
    end: 0,
    alignItems: 'center',
    gap: SPACE.xs,
    pointerEvents: 'none',
  },
  alert: {
    width: 304,
    padding: SPACE.md,
    backgroundColor: COLOR.hairline,
    borderRadius: RADIUS.sheet,
    ...SHADOW.floating,
  },
});

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import BarButton from '../../components/BarButton';
import { COLOR, RADIUS } from '../../constants/theme.js';
import { useSelector, useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { useAlerts, useSeenAlerts } from './useAlerts.js';

/** The bell. Its screen stays at the foot of the stack, so it also keeps the Notifier up to date. */
export default function AlertsButton() {
  const { t } = useWords();
  const navigation = useNavigation();
  const { announce } = useUser();
  const hasPulled = useSelector((state) => state.hasPulled);
  const { alerts, due, describe } = useAlerts();
  const seen = useSeenAlerts();
  useEffect(() => {
    if (hasPulled) announce(alerts, describe);
  }, [announce, hasPulled, alerts, describe]);

  const count = due.filter(({ key }) => !seen.has(key)).length;
  return (
    <View>
      <BarButton
        icon={count > 0 ? 'notifications' : 'notifications-outline'}
        label={count > 0 ? t('alerts.unseen', { count }) : t('alerts.title')}
        onPress={() => navigation.navigate('Alerts')}
      />
      {count > 0 && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 9,
    end: 9,
    width: 13,
    height: 13,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: COLOR.card,
    backgroundColor: COLOR.danger,
    pointerEvents: 'none',
  },
});

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { guardLastTap } from '../components/secondTap.js';
import { showToast } from '../components/toast.js';
import { useIsInSight } from '../hooks/screenInSight';
import { useSelector, useUser } from '../hooks/useUser.js';
import { useWords } from '../hooks/useWords.js';
import FaultScreen from '../screens/Start/FaultScreen';
import { selectFarm, wasDeletedHere } from '../store/selectors.js';
import { selectPerson } from '../store/teamSelectors.js';
import ScreenRecords from './ScreenRecords';

/** Lets a screen take its farm or person for granted, and keeps a crash in it from ending the app. */
export default function ScreenGuard({ route, navigation, children }) {
  const { t } = useWords();
  const { store } = useUser();
  const { farmId, memberId } = route.params ?? {};
  const farmIsGone = useSelector((state) => Boolean(farmId) && !selectFarm(state, farmId));

  const personIsGone = useSelector((state) => Boolean(memberId) && !selectPerson(state, memberId));
  const isFocused = useIsFocused();
  useEffect(() => {
    if (personIsGone && isFocused) navigation.goBack();
  }, [personIsGone, isFocused, navigation]);

  const returnToFarms = useEffectEvent(() => {
    if (!navigation.isFocused()) return;
    const reason = wasDeletedHere(store.getState(), farmId) ? 'farms.deleted' : 'farms.gone';
    showToast(t(reason), 'information-circle');
    navigation.popToTop();
  });
  useEffect(() => {
    if (farmIsGone) returnToFarms();
  }, [farmIsGone, isFocused]);

  const isInSight = useIsInSight();
  useLayoutEffect(() => {
    if (isInSight) guardLastTap();
  }, [isInSight]);

  const renderFault = ({ resetErrorBoundary }) => (
    <FaultScreen
      onRetry={resetErrorBoundary}
      onBack={navigation.canGoBack() && navigation.goBack}
    />
  );
  return (
    <ErrorBoundary fallbackRender={renderFault} resetKeys={[route.params]}>
      {!farmIsGone && !personIsGone && (
        <ScreenRecords isInSight={isInSight}>{children}</ScreenRecords>
      )}
    </ErrorBoundary>
  );
}

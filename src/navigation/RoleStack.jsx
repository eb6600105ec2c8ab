import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { clearToasts } from '../components/toast.js';
import { useSelector } from '../hooks/useUser.js';
import { useWords } from '../hooks/useWords.js';
import { isForWriting, ROUTES } from './routes.js';
import Scene, { SCENE_OPTIONS } from './Scene';
import ScreenGuard from './ScreenGuard';
import { useAccountUpkeep } from './useAccountUpkeep.js';
import { useOverruledNotice } from './useOverruledNotice.js';
import WriteGate from './WriteGate';

const Stack = createNativeStackNavigator();

const guard = ({ route, navigation, children }) => (
  <Scene>
    <ScreenGuard route={route} navigation={navigation}>
      {isForWriting(route.name) ? <WriteGate route={route}>{children}</WriteGate> : children}
    </ScreenGuard>
  </Scene>
);

export default function RoleStack() {
  const { direction } = useWords();
  const role = useSelector((state) => state.account.role);
  useAccountUpkeep();
  useOverruledNotice();
  useEffect(() => clearToasts, []);
  return (
    <NavigationContainer key={role} direction={direction} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCENE_OPTIONS} screenLayout={guard}>
        {Object.entries(ROUTES[role]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

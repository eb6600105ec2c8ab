import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { clearToasts } from '../components/toast.js';
import { useSelector } from '../hooks/useUser.js';
import { useWords } from '../hooks/useWords.js';
import { isForWriting, ROUTES } from './routes.js';
import ScreenGuard from './ScreenGuard';
import { useAccountUpkeep } from './useAccountUpkeep.js';
import WriteGate from './WriteGate';

const Stack = createNativeStackNavigator();

// From iOS 26 a sideways drag anywhere goes back, also one that pans the map or moves a slider.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const guard = ({ route, navigation, children }) => (
  <ScreenGuard route={route} navigation={navigation}>
    {isForWriting(route.name) ? <WriteGate route={route}>{children}</WriteGate> : children}
  </ScreenGuard>
);

export default function RoleStack() {
  const { direction } = useWords();
  const role = useSelector((state) => state.account.role);
  useAccountUpkeep();
  useEffect(() => clearToasts, []);
  return (
    <NavigationContainer key={role} direction={direction} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={guard}>
        {Object.entries(ROUTES[role]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import AccountScreen from '../screens/Account/AccountScreen';
import FarmHomeScreen from '../screens/FarmHome/FarmHomeScreen';
import FarmEditorScreen from '../screens/Farms/FarmEditorScreen';
import FarmsScreen from '../screens/Farms/FarmsScreen';
import FarmMapScreen from '../screens/Map/FarmMapScreen';
import MapDrawScreen from '../screens/Map/MapDrawScreen';

const SUPERVISOR = {
  Farms: FarmsScreen,
  Account: AccountScreen,
  FarmHome: FarmHomeScreen,
  FarmMap: FarmMapScreen,
};

const OWNER = {
  ...SUPERVISOR,
  FarmEditor: FarmEditorScreen,
  MapDraw: MapDrawScreen,
};

/** The routes that each role may open. The first is where it lands. */
export const ROUTES = { owner: OWNER, supervisor: SUPERVISOR };

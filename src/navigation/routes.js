import AccountScreen from '../screens/Account/AccountScreen';
import FarmHomeScreen from '../screens/FarmHome/FarmHomeScreen';
import FarmEditorScreen from '../screens/Farms/FarmEditorScreen';
import FarmsScreen from '../screens/Farms/FarmsScreen';
import FarmMapScreen from '../screens/Map/FarmMapScreen';
import MapDrawScreen from '../screens/Map/MapDrawScreen';
import BulkUpdateScreen from '../screens/Palms/BulkUpdateScreen';
import PalmDetailScreen from '../screens/Palms/PalmDetailScreen';
import PalmEditorScreen from '../screens/Palms/PalmEditorScreen';
import PalmListScreen from '../screens/Palms/PalmListScreen';
import WorkEditorScreen from '../screens/Work/WorkEditorScreen';
import WorkLogScreen from '../screens/Work/WorkLogScreen';

const SUPERVISOR = {
  Farms: FarmsScreen,
  Account: AccountScreen,
  FarmHome: FarmHomeScreen,
  FarmMap: FarmMapScreen,
  PalmList: PalmListScreen,
  PalmDetail: PalmDetailScreen,
  PalmEditor: PalmEditorScreen,
  BulkUpdate: BulkUpdateScreen,
  WorkLog: WorkLogScreen,
  WorkEditor: WorkEditorScreen,
};

const OWNER = {
  ...SUPERVISOR,
  FarmEditor: FarmEditorScreen,
  MapDraw: MapDrawScreen,
};

/** The routes that each role may open. The first is where it lands. */
export const ROUTES = { owner: OWNER, supervisor: SUPERVISOR };

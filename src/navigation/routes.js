import AccountScreen from '../screens/Account/AccountScreen';
import AlertsScreen from '../screens/Alerts/AlertsScreen';
import AssistantScreen from '../screens/Assistant/AssistantScreen';
import CalendarScreen from '../screens/Calendar/CalendarScreen';
import CalendarYearScreen from '../screens/Calendar/CalendarYearScreen';
import DiagnosisResultScreen from '../screens/Diagnosis/DiagnosisResultScreen';
import DiagnosisScreen from '../screens/Diagnosis/DiagnosisScreen';
import FarmHomeScreen from '../screens/FarmHome/FarmHomeScreen';
import FarmEditorScreen from '../screens/Farms/FarmEditorScreen';
import FarmsScreen from '../screens/Farms/FarmsScreen';
import EntriesScreen from '../screens/Finance/EntriesScreen';
import ExpenseEditorScreen from '../screens/Finance/ExpenseEditorScreen';
import FinanceScreen from '../screens/Finance/FinanceScreen';
import PriceEditorScreen from '../screens/Finance/PriceEditorScreen';
import ProfitReportScreen from '../screens/Finance/ProfitReportScreen';
import RecurringCostsScreen from '../screens/Finance/RecurringCostsScreen';
import SaleEditorScreen from '../screens/Finance/SaleEditorScreen';
import IdentifyResultScreen from '../screens/Identify/IdentifyResultScreen';
import IdentifyScreen from '../screens/Identify/IdentifyScreen';
import FarmMapScreen from '../screens/Map/FarmMapScreen';
import MapDrawScreen from '../screens/Map/MapDrawScreen';
import BulkUpdateScreen from '../screens/Palms/BulkUpdateScreen';
import PalmDetailScreen from '../screens/Palms/PalmDetailScreen';
import PalmEditorScreen from '../screens/Palms/PalmEditorScreen';
import PalmListScreen from '../screens/Palms/PalmListScreen';
import PayEditorScreen from '../screens/Pay/PayEditorScreen';
import HarvestEditorScreen from '../screens/Production/HarvestEditorScreen';
import ProductionScreen from '../screens/Production/ProductionScreen';
import SubscriptionScreen from '../screens/Subscription/SubscriptionScreen';
import MyTasksScreen from '../screens/Tasks/MyTasksScreen';
import TaskEditorScreen from '../screens/Tasks/TaskEditorScreen';
import TasksScreen from '../screens/Tasks/TasksScreen';
import ColleaguesScreen from '../screens/Team/ColleaguesScreen';
import DocumentEditorScreen from '../screens/Team/DocumentEditorScreen';
import LeaveEditorScreen from '../screens/Team/LeaveEditorScreen';
import PersonEditorScreen from '../screens/Team/PersonEditorScreen';
import PersonScreen from '../screens/Team/PersonScreen';
import TeamScreen from '../screens/Team/TeamScreen';
import MappingRequestScreen from '../screens/Tools/MappingRequestScreen';
import ToolsScreen from '../screens/Tools/ToolsScreen';
import WaterEditorScreen from '../screens/Water/WaterEditorScreen';
import WaterScreen from '../screens/Water/WaterScreen';
import WorkEditorScreen from '../screens/Work/WorkEditorScreen';
import WorkLogScreen from '../screens/Work/WorkLogScreen';

const EVERYONE = { Account: AccountScreen, Alerts: AlertsScreen, Person: PersonScreen };

const WORKER = { MyTasks: MyTasksScreen, ...EVERYONE };

const SUPERVISOR = {
  Farms: FarmsScreen,
  ...EVERYONE,
  FarmHome: FarmHomeScreen,
  FarmMap: FarmMapScreen,
  Assistant: AssistantScreen,
  Identify: IdentifyScreen,
  IdentifyResult: IdentifyResultScreen,
  Diagnosis: DiagnosisScreen,
  DiagnosisResult: DiagnosisResultScreen,
  PalmList: PalmListScreen,
  PalmDetail: PalmDetailScreen,
  PalmEditor: PalmEditorScreen,
  BulkUpdate: BulkUpdateScreen,
  WorkLog: WorkLogScreen,
  WorkEditor: WorkEditorScreen,
  Production: ProductionScreen,
  HarvestEditor: HarvestEditorScreen,
  Tasks: TasksScreen,
  TaskEditor: TaskEditorScreen,
  Team: ColleaguesScreen,
  Water: WaterScreen,
  Calendar: CalendarScreen,
  CalendarYear: CalendarYearScreen,
  Tools: ToolsScreen,
  MappingRequest: MappingRequestScreen,
};

const OWNER = {
  ...SUPERVISOR,
  Subscription: SubscriptionScreen,
  FarmEditor: FarmEditorScreen,
  MapDraw: MapDrawScreen,
  Water: WaterEditorScreen,
  Finance: FinanceScreen,
  ProfitReport: ProfitReportScreen,
  Entries: EntriesScreen,
  RecurringCosts: RecurringCostsScreen,
  SaleEditor: SaleEditorScreen,
  ExpenseEditor: ExpenseEditorScreen,
  PriceEditor: PriceEditorScreen,
  Team: TeamScreen,
  PersonEditor: PersonEditorScreen,
  PayEditor: PayEditorScreen,
  DocumentEditor: DocumentEditorScreen,
  LeaveEditor: LeaveEditorScreen,
};

/** The routes that each role may open. The first is where it lands. */
export const ROUTES = { owner: OWNER, supervisor: SUPERVISOR, worker: WORKER };

export const isForWriting = (name) =>
  name.endsWith('Editor') || ['MapDraw', 'BulkUpdate'].includes(name);

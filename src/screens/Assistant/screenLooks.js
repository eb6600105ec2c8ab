/** The icon and title of each screen that the assistant can suggest. */
export const SCREEN_LOOKS = {
  FarmMap: { icon: 'map', title: 'palms.onMap' },
  PalmList: { icon: 'palm', title: 'palms.title' },
  BulkUpdate: { icon: 'layers', title: 'bulk.title' },
  WorkLog: { icon: 'hammer', title: 'work.title' },
  Water: { icon: 'water', title: 'water.title' },
  Tasks: { icon: 'checkbox', title: 'tasks.title' },
  Production: { icon: 'basket', title: 'production.title' },
  Team: { icon: 'people', title: 'team.title' },
  Calendar: { icon: 'calendar', title: 'calendar.title' },
  Identify: { icon: 'scan', title: 'identify.title' },
  Diagnosis: { icon: 'medkit', title: 'diagnosis.title' },
  Finance: { icon: 'wallet', title: 'finance.title' },
};

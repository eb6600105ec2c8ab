const SUPERVISOR = [
  'FarmMap',
  'PalmList',
  'BulkUpdate',
  'WorkLog',
  'Water',
  'Tasks',
  'Production',
  'Team',
  'Calendar',
  'Identify',
  'Diagnosis',
];

/** The routes that the assistant may offer to each role. */
export const SUGGESTED_SCREENS = {
  supervisor: SUPERVISOR,
  owner: [...SUPERVISOR, 'Finance'],
};

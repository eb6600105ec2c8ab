export const ROLE_ICONS = { worker: 'person', supervisor: 'clipboard' };

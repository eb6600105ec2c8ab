export const LOOPBACK = '127.0.0.1';

/** Firebase keeps a project whose id starts with "demo-" away from every real service. */
export const DEMO_PROJECT = { projectId: 'demo-sinwan', apiKey: 'demo-key', appId: 'demo-app' };

export const DEV_PORT = 8100;

// The Firebase CLI opens the last five for its own use.
const LISTENERS = [
  'app',
  'inbox',
  'smtp',
  'auth',
  'firestore',
  'functions',
  'media',
  'model',
  'websocket',
  'hub',
  'eventarc',
  'tasks',
  'logging',
];

/** A stack takes consecutive ports, so the app's port tells where everything else is. */
export const portsFrom = (appPort) =>
  Object.fromEntries(LISTENERS.map((name, offset) => [name, appPort + offset]));

export const urlOf = (port) => `http://${LOOPBACK}:${port}`;

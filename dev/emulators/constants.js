export const LOOPBACK_HOST = '127.0.0.1';

/** The emulators never contact Google for a project id that starts with "demo-". */
export const FIREBASE_CONFIG = {
  apiKey: 'demo-api-key',
  projectId: 'demo-overlink',
  appId: 'demo-app-id',
};

/** The `demo-` prefix tells the Firebase CLI that no cloud project exists. */
export const PROJECT_ID = 'demo-dayfern';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEFAULT_APP_PORT = 8081;

const SERVICE_NAMES = [
  'app',
  'tools',
  'auth',
  'firestore',
  'functions',
  'smtp',
  'hub',
  'logging',
  'firestoreWebSocket',
  'eventarc',
  'tasks',
] as const;

export type Ports = Record<(typeof SERVICE_NAMES)[number], number>;

/** Consecutive ports from `appPort`, so that the app finds the others from its own address. */
export function getPorts(appPort: number): Ports {
  return Object.fromEntries(SERVICE_NAMES.map((name, index) => [name, appPort + index])) as Ports;
}

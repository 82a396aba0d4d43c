import type { Backend } from './backend';
import type { Session } from './session';
import type { SyncRemote } from './syncRemote';

/** The ports that Firebase implements. */
export interface Server {
  backend: Backend;
  session: Session;
  syncRemote: SyncRemote;
}

// TODO: scaffold, replaced by the feature's implementation.
import type { Handler } from '../callable/runHandler';
import type { ServerServices } from '../serverServices';

export const companionHandlers: Handler<ServerServices>[] = [];

import { DEFAULT_APP_PORT, getPorts, LOOPBACK_HOST } from '../addresses';

export const ports = getPorts(Number(globalThis.location?.port || DEFAULT_APP_PORT));
export const toolsUrl = `http://${LOOPBACK_HOST}:${ports.tools}`;

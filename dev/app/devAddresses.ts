import { DEFAULT_APP_PORT, getPorts, LOOPBACK_HOST } from '../addresses';

/** A phone that cannot reach the computer's loopback address names a forwarder's host instead. */
export const host = process.env.EXPO_PUBLIC_DEV_HOST || LOOPBACK_HOST;
export const ports = getPorts(Number(globalThis.location?.port || DEFAULT_APP_PORT));
export const toolsUrl = `http://${host}:${ports.tools}`;

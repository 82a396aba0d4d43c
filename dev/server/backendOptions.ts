import type { Ports } from '../addresses';

export type BackendOptions = {
  ports: Ports;
  /** Holds the generated configuration, the logs and everything that the stand-ins store. */
  dataDirectory: string;
  /** Import emulator data on start and export it on stop. */
  persistsData: boolean;
  /** Defaults to the dev entry of the functions. */
  functionsEntryPath?: string;
};

export type StopService = () => Promise<void>;

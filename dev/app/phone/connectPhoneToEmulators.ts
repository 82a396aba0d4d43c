import type { Server } from '@dayfern/core/ports/server';
import { secureAuthStorage } from '@dayfern/mobile/src/adapters/secureAuthStorage';
import { getReactNativePersistence } from 'firebase/auth';
import { connectToEmulators } from '../connectToEmulators';
import { host, ports } from '../devAddresses';

export function connectPhoneToEmulators(): Server {
  const persistence = getReactNativePersistence(secureAuthStorage);
  return connectToEmulators({ host, ports, persistence });
}

import { execa, type ResultPromise } from 'execa';
import { OFFLINE_ENVIRONMENT } from './offlineEnvironment';

export function runExpo(projectDirectory: string, expoArguments: string[]): ResultPromise {
  return execa('expo', expoArguments, {
    cwd: projectDirectory,
    env: OFFLINE_ENVIRONMENT,
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

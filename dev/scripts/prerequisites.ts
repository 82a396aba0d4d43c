import { execaSync } from 'execa';
import which from 'which';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findExecutable(command: string): string | null {
  return which.sync(command, { nothrow: true });
}

/** Throws an error that names each missing program. */
export function requireEmulatorPrerequisites(): void {
  const missingPrograms: string[] = [];
  // macOS has a `java` launcher on PATH even when no runtime is installed.
  if (execaSync('java', ['-version'], { reject: false }).failed)
    missingPrograms.push('Java (`java`)');
  if (!findExecutable('firebase')) missingPrograms.push('the Firebase CLI (`firebase`)');
  if (missingPrograms.length > 0)
    throw new Error(`The emulators need ${missingPrograms.join(' and ')} on PATH`);
}

export function requireChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findExecutable).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

import { format } from 'node:util';

const consoleMessages = [];

for (const level of ['error', 'warn']) {
  console[level] = (...values) => consoleMessages.push(`console.${level}: ${format(...values)}`);
}

/** The errors and warnings since the last call. Any that a test leaves behind fail it. */
export function takeConsoleMessages() {
  return consoleMessages.splice(0);
}

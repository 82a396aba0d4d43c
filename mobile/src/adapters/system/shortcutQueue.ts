import type { ShortcutQueue } from '@dayfern/core/ports/systemServices';
import { Directory, File, Paths } from 'expo-file-system';

/** AddTaskIntent.swift writes one `<milliseconds>-<id>.json` file per command here. */
const DIRECTORY_NAME = 'shortcut-commands';

function getCommandFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

export const shortcutQueue: ShortcutQueue = {
  async readCommands() {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    if (!directory.exists) return [];

    // An atomic write in progress has a temporary name with another extension.
    const fileNames = directory
      .list()
      .map(({ name }) => name)
      .filter((name) => name.endsWith('.json'))
      .sort();
    const reads = await Promise.allSettled(
      fileNames.map(async (key) => ({ key, json: await getCommandFile(key).text() })),
    );
    // A file that cannot be read now stays queued, and does not block the others.
    return reads.filter((read) => read.status === 'fulfilled').map((read) => read.value);
  },
  removeCommand: (key) => getCommandFile(key).delete(),
};

import { parseShortcutCommand } from '@dayfern/core/logic/system/shortcutCommand';
import type { Runtime } from '../runtime';
import { addTasks } from '../tasks/taskActions';

type CommandCounts = { addedCount: number; malformedCount: number };

/** A command is removed only once its task is stored, and a task is never added twice. */
export async function takeShortcutCommands(runtime: Runtime): Promise<CommandCounts> {
  const { shortcutQueue } = runtime.services;
  const commands = (await shortcutQueue?.readCommands()) ?? [];
  if (commands.length === 0) return { addedCount: 0, malformedCount: 0 };

  const inputs = commands.flatMap(({ json }) => parseShortcutCommand(json) ?? []);
  await runtime.records.loadArchivedTasks(inputs.map((input) => input.id));
  const addedTasks = addTasks(runtime, inputs);
  await runtime.database.flush();

  for (const { key } of commands) shortcutQueue?.removeCommand(key);
  return { addedCount: addedTasks.length, malformedCount: commands.length - inputs.length };
}

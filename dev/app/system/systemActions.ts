import type { SharedItem } from '@dayfern/core/ports/systemServices';
import { browserSystem } from './browserSystem';

/** React Native for Web reports this event as a return to the foreground. */
export function resumeApp(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

export function openLink(url: string): void {
  browserSystem.getState().linkListener?.(url);
}

export function shareItems(sharedItems: SharedItem[]): void {
  browserSystem.setState({ sharedItems });
  openLink('dayfern://expo-sharing');
}

/** Queues the same JSON as AddTaskIntent.swift. */
export function runAddTaskShortcut(title: string, day: string | undefined): void {
  const id = crypto.randomUUID();
  const command = { key: id, json: JSON.stringify({ id, title, day }) };
  browserSystem.setState(({ commands }) => ({ commands: [...commands, command] }));
  resumeApp();
}

export function pressWidgetDone(taskId: string): void {
  const press = { taskId, pressedAt: Date.now() };
  browserSystem.setState(({ donePresses }) => ({ donePresses: [...donePresses, press] }));
  resumeApp();
}

import type { Timestamp } from '../domain/time';
import type { Unsubscribe } from './device';

export interface Links {
  /** Delivers the link that launched the app, then each link that arrives while it runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** `value` is the URI of an image, or the text itself. */
export type SharedItem = { kind: 'image' | 'text' | 'unsupported'; value: string };

/** Not a queue: each share replaces the previous one. */
export interface ShareInbox {
  readItems(): SharedItem[];
  /** Also deletes the shared files. */
  clearItems(): void;
}

/** `json` is unvalidated. */
export type QueuedCommand = { key: string; json: string };

/** The commands that the "Add task" intent wrote while the app was closed. */
export interface ShortcutQueue {
  /** Oldest first. */
  readCommands(): Promise<QueuedCommand[]>;
  removeCommand(key: string): void;
}

/** A task as a system surface displays it. No field is nullable: iOS cannot store null. */
export type TaskSummary = { id: string; title: string; detail: string; link: string };

export type WidgetEntry = {
  startsAt: Timestamp;
  tasks: TaskSummary[];
  /** True if Today may hold open tasks that `tasks` omits. */
  hasMoreTasks: boolean;
};

export type DonePress = { taskId: string; pressedAt: Timestamp };

export interface Widget {
  /** The presses of Done since the last `replaceTimeline`. */
  readDonePresses(): Promise<DonePress[]>;
  /** Also discards the recorded presses. */
  replaceTimeline(entries: WidgetEntry[]): void;
}

export type LiveActivityContent = { task: TaskSummary; doneLink: string; endsAt: Timestamp };

export interface LiveActivity {
  /** Starts the activity, or updates the running one. Rejects when the system refuses to start it. */
  show(content: LiveActivityContent): Promise<void>;
  end(): Promise<void>;
}

/** Each is null on a platform that lacks it. */
export interface SystemExtensions {
  shortcutQueue: ShortcutQueue | null;
  widget: Widget | null;
  liveActivity: LiveActivity | null;
}

export interface SystemServices extends SystemExtensions {
  links: Links;
  shareInbox: ShareInbox;
}

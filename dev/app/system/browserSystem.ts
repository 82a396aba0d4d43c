import type {
  DonePress,
  LiveActivityContent,
  QueuedCommand,
  SharedItem,
  WidgetEntry,
} from '@dayfern/core/ports/systemServices';
import { createStore } from 'zustand/vanilla';

type BrowserSystemState = {
  linkListener: ((url: string) => void) | null;
  sharedItems: SharedItem[];
  commands: QueuedCommand[];
  timeline: WidgetEntry[];
  donePresses: DonePress[];
  activity: LiveActivityContent | null;
};

/** What the phone's operating system would hold. The app and the side panel meet only here. */
export const browserSystem = createStore<BrowserSystemState>(() => ({
  linkListener: null,
  sharedItems: [],
  commands: [],
  timeline: [],
  donePresses: [],
  activity: null,
}));

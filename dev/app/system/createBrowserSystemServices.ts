import type { SystemServices } from '@dayfern/core/ports/systemServices';
import { browserSystem } from './browserSystem';

export function createBrowserSystemServices(): SystemServices {
  const { getState, setState } = browserSystem;
  return {
    links: {
      subscribe(linkListener) {
        setState({ linkListener });
        return () => setState({ linkListener: null });
      },
    },
    shareInbox: {
      readItems: () => getState().sharedItems,
      clearItems() {
        for (const { kind, value } of getState().sharedItems) {
          if (kind === 'image') URL.revokeObjectURL(value);
        }
        setState({ sharedItems: [] });
      },
    },
    shortcutQueue: {
      readCommands: async () => getState().commands,
      removeCommand: (key) =>
        setState({ commands: getState().commands.filter((command) => command.key !== key) }),
    },
    widget: {
      readDonePresses: async () => getState().donePresses,
      replaceTimeline: (timeline) => setState({ timeline, donePresses: [] }),
    },
    liveActivity: {
      show: async (activity) => setState({ activity }),
      end: async () => setState({ activity: null }),
    },
  };
}

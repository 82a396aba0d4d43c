import type { SystemExtensions } from '@dayfern/core/ports/systemServices';

/** Android has none of these. Its launcher and Assistant shortcuts arrive as links. */
export const systemExtensions: SystemExtensions = {
  shortcutQueue: null,
  widget: null,
  liveActivity: null,
};

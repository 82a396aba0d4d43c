import type { SystemExtensions } from '@dayfern/core/ports/systemServices';
import { liveActivity } from './liveActivity';
import { shortcutQueue } from './shortcutQueue';
import { widget } from './widget';

export const systemExtensions: SystemExtensions = { shortcutQueue, widget, liveActivity };

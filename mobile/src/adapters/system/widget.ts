import { TODAY_LINK, WIDGET_CAPTURE_LINK } from '@dayfern/core/logic/system/appLinks';
import { parseDonePresses } from '@dayfern/core/logic/system/donePresses';
import type { Widget } from '@dayfern/core/ports/systemServices';
import { LAYOUT_THEME } from '../../../widgets/layoutTheme';
import { nextTaskWidget } from '../../../widgets/NextTaskWidget';

export const widget: Widget = {
  async readDonePresses() {
    const entries = await nextTaskWidget.getTimeline();
    return parseDonePresses(entries.flatMap(({ props }) => props.donePresses ?? []));
  },
  // expo-widgets records a press only in the native entry on screen. With one entry a day, a
  // completed task would reappear at midnight, so a single native entry holds all the days.
  replaceTimeline(entries) {
    nextTaskWidget.updateSnapshot({
      content: {
        entries,
        todayLink: TODAY_LINK,
        captureLink: WIDGET_CAPTURE_LINK,
        theme: LAYOUT_THEME,
      },
    });
  },
};

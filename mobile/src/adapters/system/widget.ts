import { TODAY_LINK, WIDGET_CAPTURE_LINK } from '@dayfern/core/logic/system/appLinks';
import { parseDonePresses } from '@dayfern/core/logic/system/donePresses';
import type { Widget } from '@dayfern/core/ports/systemServices';
import { LAYOUT_THEME } from '../../../widgets/layoutTheme';
import { nextTaskWidget } from '../../../widgets/NextTaskWidget';

export const widget: Widget = {
  async readDonePresses() {
    // A press is merged only into the entry that was on screen.
    const entries = await nextTaskWidget.getTimeline();
    return parseDonePresses(entries.flatMap(({ props }) => props.donePresses ?? []));
  },
  replaceTimeline(entries) {
    nextTaskWidget.updateTimeline(
      entries.map(({ startsAt, tasks, hasMoreTasks }) => ({
        date: new Date(startsAt),
        props: {
          content: {
            tasks,
            hasMoreTasks,
            todayLink: TODAY_LINK,
            captureLink: WIDGET_CAPTURE_LINK,
            theme: LAYOUT_THEME,
          },
        },
      })),
    );
  },
};

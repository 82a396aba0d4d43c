import { TODAY_LINK } from '@dayfern/core/logic/system/appLinks';
import type { LiveActivity } from '@dayfern/core/ports/systemServices';
import { LAYOUT_THEME } from '../../../widgets/layoutTheme';
import { taskActivity } from '../../../widgets/TaskActivity';

export const liveActivity: LiveActivity = {
  async show({ task, doneLink, endsAt }) {
    const props = { title: task.title, detail: task.detail, doneLink, theme: LAYOUT_THEME };
    // A closed app cannot end the activity, but iOS redraws it as stale at this date.
    const staleDate = new Date(endsAt);
    // An activity outlives the process that started it.
    const [runningActivity] = taskActivity.getInstances();
    if (runningActivity) await runningActivity.update(props, staleDate);
    else taskActivity.start(props, TODAY_LINK, staleDate);
  },
  async end() {
    await Promise.all(taskActivity.getInstances().map((activity) => activity.end('immediate')));
  },
};

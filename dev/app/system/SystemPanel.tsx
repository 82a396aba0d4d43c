import { WIDGET_CAPTURE_LINK } from '@dayfern/core/logic/system/appLinks';
import { widgetStrings } from '@dayfern/mobile/src/strings/system';
import type { ChangeEvent, ReactNode } from 'react';
import { useStore } from 'zustand';
import { PanelSection } from '../panel/PanelSection';
import { browserSystem } from './browserSystem';
import { openLink, pressWidgetDone, runAddTaskShortcut, shareItems } from './systemActions';

function readField(form: FormData, name: string): string {
  return String(form.get(name));
}

function shareImages({ target }: ChangeEvent<HTMLInputElement>): void {
  const files = [...(target.files ?? [])];
  shareItems(files.map((file) => ({ kind: 'image', value: URL.createObjectURL(file) })));
  target.value = '';
}

function TaskLine({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <p>
      <strong>{title}</strong> {detail}
    </p>
  );
}

function WidgetSection(): ReactNode {
  const { timeline, donePresses } = useStore(browserSystem);
  const task = timeline[0]?.tasks.find(
    ({ id }) => !donePresses.some(({ taskId }) => taskId === id),
  );
  return (
    <PanelSection title="Widget">
      {task ? <TaskLine {...task} /> : <p>{widgetStrings.empty}</p>}
      {task && <button onClick={() => pressWidgetDone(task.id)}>{widgetStrings.done}</button>}
      {task && <button onClick={() => openLink(task.link)}>Open</button>}
      <button onClick={() => openLink(WIDGET_CAPTURE_LINK)}>{widgetStrings.add}</button>
    </PanelSection>
  );
}

function LiveActivitySection(): ReactNode {
  const activity = useStore(browserSystem, (state) => state.activity);
  return (
    <PanelSection title="Live activity">
      {activity ? <TaskLine {...activity.task} /> : <p>No timed task is in progress.</p>}
      {activity && (
        <button onClick={() => openLink(activity.doneLink)}>{widgetStrings.done}</button>
      )}
    </PanelSection>
  );
}

export function SystemPanel(): ReactNode {
  return (
    <>
      <PanelSection title="Share into Dayfern">
        <input type="file" accept="image/*" multiple aria-label="Images" onChange={shareImages} />
        <form action={(form) => shareItems([{ kind: 'text', value: readField(form, 'text') }])}>
          <input name="text" aria-label="Text" placeholder="Text" required />
          <button>Share text</button>
        </form>
      </PanelSection>
      <PanelSection title="Add task shortcut">
        <form
          action={(form) =>
            runAddTaskShortcut(readField(form, 'title'), readField(form, 'day') || undefined)
          }
        >
          <input name="title" aria-label="Title" placeholder="Title" size={12} required />
          <input name="day" aria-label="Day" type="date" />
          <button>Run</button>
        </form>
      </PanelSection>
      <WidgetSection />
      <LiveActivitySection />
      <PanelSection title="Link">
        <form action={(form) => openLink(readField(form, 'url'))}>
          <input
            name="url"
            aria-label="Address"
            defaultValue="dayfern://capture?text=Buy+milk"
            size={28}
          />
          <button>Open</button>
        </form>
      </PanelSection>
    </>
  );
}

import type { ReactNode } from 'react';
import './workbench.css';

/** Matches the breakpoint in workbench.css. */
export const MIN_WORKBENCH_WIDTH = 900;

const PANEL_ELEMENT_ID = 'side-panel';

/** The element of the parent page that the framed app renders its side panel into. */
export function findPanelContainer(): HTMLElement | null {
  return window.frameElement?.ownerDocument.getElementById(PANEL_ELEMENT_ID) ?? null;
}

/** The wide-window page. The app runs in a frame, so its window really has the size of a phone. */
export function Workbench(): ReactNode {
  return (
    <div className="workbench">
      <iframe title="Dayfern" src={window.location.href} allow="microphone" />
      <aside id={PANEL_ELEMENT_ID} aria-label="Side panel" />
    </div>
  );
}

import { App } from '@dayfern/mobile/src/app/App';
import { createRuntime } from '@dayfern/mobile/src/store/runtime';
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { enableScreens } from 'react-native-screens';
import { activateControlsWithSpace } from './activateControlsWithSpace';
import { createBrowserServices } from './createBrowserServices';
import { keepChatScrollAnchored } from './keepChatScrollAnchored';
import { keepFocusAfterSend } from './keepFocusAfterSend';
import { manageSheetFocus } from './manageSheetFocus';
import { findPanelContainer, MIN_WORKBENCH_WIDTH, Workbench } from './panel/Workbench';
import './phoneParity.css';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

const SidePanel = lazy(async () => ({ default: (await import('./panel/SidePanel')).SidePanel }));

function registerApp(): void {
  // A phone detaches inactive tabs by default. A browser needs this to do the same.
  enableScreens();
  suppressClickAfterDrag();
  keepFocusAfterSend();
  keepChatScrollAnchored();
  activateControlsWithSpace();
  manageSheetFocus();

  const runtime = createRuntime(createBrowserServices());
  void runtime.records.load();

  const panelContainer = findPanelContainer();
  // A reload of the frame leaves the previous panel in the parent page.
  panelContainer?.replaceChildren();

  registerRootComponent(() => (
    <>
      <App runtime={runtime} />
      {panelContainer && (
        <Suspense>
          <SidePanel runtime={runtime} container={panelContainer} />
        </Suspense>
      )}
    </>
  ));
}

const showsWorkbench = window.parent === window && window.innerWidth >= MIN_WORKBENCH_WIDTH;

if (showsWorkbench) registerRootComponent(Workbench);
else registerApp();

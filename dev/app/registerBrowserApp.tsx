import { App } from '@dayfern/mobile/src/app/App';
import { createRuntime } from '@dayfern/mobile/src/store/runtime';
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { createBrowserServices } from './createBrowserServices';
import { findPanelContainer, MIN_WORKBENCH_WIDTH, Workbench } from './panel/Workbench';
import { enablePhoneParity } from './phoneParity/enablePhoneParity';

const SidePanel = lazy(async () => ({ default: (await import('./panel/SidePanel')).SidePanel }));

function registerApp(): void {
  enablePhoneParity();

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
          <SidePanel container={panelContainer} />
        </Suspense>
      )}
    </>
  ));
}

const showsWorkbench = window.parent === window && window.innerWidth >= MIN_WORKBENCH_WIDTH;

if (showsWorkbench) registerRootComponent(Workbench);
else registerApp();

import { memoizeAsync } from '@dayfern/core/logic/memoize';
import {
  createElement,
  memo,
  startTransition,
  useEffect,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { createStore } from 'zustand/vanilla';

export type DeferredModules = typeof import('./deferredModules');

const moduleStore = createStore<{ modules?: DeferredModules }>(() => ({}));

export const loadDeferredModules = memoizeAsync(async (): Promise<DeferredModules> => {
  const modules = await import('./deferredModules');
  moduleStore.setState({ modules });
  return modules;
});

/** The modules arrive in a transition, so the render that they cause does not block input. */
function useModulesInTransition(initialModules?: DeferredModules): DeferredModules | undefined {
  const [modules, setModules] = useState(initialModules);
  useEffect(() => {
    function publishModules(): void {
      startTransition(() => setModules(moduleStore.getState().modules));
    }
    publishModules();
    return moduleStore.subscribe(publishModules);
  }, []);
  return modules;
}

/** Undefined until the modules have loaded. */
export function useDeferredModules(): DeferredModules | undefined {
  return useModulesInTransition(moduleStore.getState().modules);
}

/**
 * The component mounts as `Fallback`, or nothing, and then gets a transition of its own. Its stores
 * load on first use, and React repeats a transition synchronously if a store changes during it.
 */
export function createDeferredComponent<Props extends object = object>(
  selectComponent: (modules: DeferredModules) => ComponentType<Props>,
  Fallback?: ComponentType<NoInfer<Props>>,
): ComponentType<Props> {
  return memo(function DeferredComponent(props: Props): ReactNode {
    const modules = useModulesInTransition();
    const component = modules ? selectComponent(modules) : Fallback;
    return component ? createElement(component, props) : null;
  });
}

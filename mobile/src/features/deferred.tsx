import { memoizeAsync } from '@dayfern/core/logic/memoize';
import { createElement, useDeferredValue, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';

export type DeferredModules = typeof import('./deferredModules');

const useModuleStore = create<{ modules?: DeferredModules }>(() => ({}));

export const loadDeferredModules = memoizeAsync(async (): Promise<DeferredModules> => {
  const modules = await import('./deferredModules');
  useModuleStore.setState({ modules });
  return modules;
});

/** Undefined until the modules have loaded. React renders that change without blocking input. */
export function useDeferredModules(): DeferredModules | undefined {
  return useDeferredValue(useModuleStore((state) => state.modules));
}

/** The component renders `Fallback`, or nothing, until the deferred modules have loaded. */
export function createDeferredComponent<Props extends object = object>(
  selectComponent: (modules: DeferredModules) => ComponentType<Props>,
  Fallback?: ComponentType<NoInfer<Props>>,
): ComponentType<Props> {
  return function DeferredComponent(props: Props): ReactNode {
    const modules = useDeferredModules();
    const component = modules ? selectComponent(modules) : Fallback;
    return component ? createElement(component, props) : null;
  };
}

import { memoizeAsync } from '@dayfern/core/logic/memoize';
import { createElement, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';

type DeferredModules = typeof import('./deferredModules');

export const useDeferredModules = create<{ modules?: DeferredModules }>(() => ({}));

export const loadDeferredModules = memoizeAsync(async (): Promise<DeferredModules> => {
  const modules = await import('./deferredModules');
  useDeferredModules.setState({ modules });
  return modules;
});

/** The component renders nothing until the deferred modules have loaded. */
export function createDeferredComponent<Props extends object = object>(
  selectComponent: (modules: DeferredModules) => ComponentType<Props>,
): ComponentType<Props> {
  return function DeferredComponent(props: Props): ReactNode {
    const { modules } = useDeferredModules();
    return modules ? createElement(selectComponent(modules), props) : null;
  };
}

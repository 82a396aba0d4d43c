import { useIsFocused } from '@react-navigation/native';
import { createElement, useDeferredValue, type ComponentType, type ReactNode } from 'react';
import { useDeferredModules, type DeferredModules } from '../features/deferred';

/** A screen that is mounted without focus renders in the background, so it delays no input. */
function BackgroundMount({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const isBackgroundRender = useDeferredValue(true, false);
  return isFocused || isBackgroundRender ? children : null;
}

/** Each screen has its own gesture root, which keeps that library out of the first paint. */
export function createDeferredScreen<Props extends object = object>(
  selectScreen: (modules: DeferredModules) => ComponentType<Props>,
): ComponentType<Props> {
  return function DeferredScreen(props: Props): ReactNode {
    const modules = useDeferredModules();
    if (!modules) return null;
    return (
      <BackgroundMount>
        <modules.GestureHandlerRootView>
          {createElement(selectScreen(modules), props)}
        </modules.GestureHandlerRootView>
      </BackgroundMount>
    );
  };
}

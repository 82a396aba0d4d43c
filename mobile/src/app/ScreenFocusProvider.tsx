import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { flushScreenUpdates, ScreenFocusContext } from '../store/screenUpdates';

export function ScreenFocusProvider({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const isFocusedRef = useRef(isFocused);

  useLayoutEffect(() => {
    isFocusedRef.current = isFocused;
    if (isFocused) flushScreenUpdates();
  }, [isFocused]);

  return <ScreenFocusContext value={isFocusedRef}>{children}</ScreenFocusContext>;
}

import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createDeferredComponent } from '../features/deferred';
import { StorageGate } from '../features/storage/StorageGate';
import { RuntimeContext, type Runtime } from '../store/runtime';
import { DARK_COLORS, LIGHT_COLORS } from '../ui/palette';
import { ColorsContext } from '../ui/theme';
import { BackgroundWork } from './BackgroundWork';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';

const SheetHost = createDeferredComponent((modules) => modules.SheetHost);

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;

  useEffect(() => runtime.clock.start(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <ColorsContext value={colors}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.canvas }}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ErrorBoundary>
              <StorageGate>
                <StatusBar style="light" />
                <RootNavigator />
                <SheetHost />
                <BackgroundWork />
              </StorageGate>
            </ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ColorsContext>
    </RuntimeContext>
  );
}

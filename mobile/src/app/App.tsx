import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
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
const TaskFormPreloader = createDeferredComponent((modules) => modules.TaskFormPreloader);

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;

  useEffect(() => runtime.clock.start(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <ColorsContext value={colors}>
        <SafeAreaProvider
          initialMetrics={initialWindowMetrics}
          style={{ backgroundColor: colors.canvas }}
        >
          <ErrorBoundary>
            <StorageGate>
              <StatusBar style="light" />
              <RootNavigator />
              <SheetHost />
              <TaskFormPreloader />
              <BackgroundWork />
            </StorageGate>
          </ErrorBoundary>
        </SafeAreaProvider>
      </ColorsContext>
    </RuntimeContext>
  );
}

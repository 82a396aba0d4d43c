import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useDeferredModules } from '../features/deferred';
import { navigationRef, type StackParams, type TabParams } from '../features/routes';
import { TodayScreen } from '../features/today/TodayScreen';
import { useColors } from '../ui/theme';
import { createDeferredScreen } from './createDeferredScreen';
import { ScreenFocusProvider } from './ScreenFocusProvider';
import { TabBar } from './TabBar';

const InboxScreen = createDeferredScreen((modules) => modules.InboxScreen);
const ListsScreen = createDeferredScreen((modules) => modules.ListsScreen);
const WeekScreen = createDeferredScreen((modules) => modules.WeekScreen);
const ChatScreen = createDeferredScreen((modules) => modules.ChatScreen);
const ListDetailScreen = createDeferredScreen((modules) => modules.ListDetailScreen);
const LaterScreen = createDeferredScreen((modules) => modules.LaterScreen);
const DoneScreen = createDeferredScreen((modules) => modules.DoneScreen);
const RecentlyDeletedScreen = createDeferredScreen((modules) => modules.RecentlyDeletedScreen);
const SearchScreen = createDeferredScreen((modules) => modules.SearchScreen);
const ReviewsScreen = createDeferredScreen((modules) => modules.ReviewsScreen);
const ReviewScreen = createDeferredScreen((modules) => modules.ReviewScreen);
const SettingsScreen = createDeferredScreen((modules) => modules.SettingsScreen);
const MemoryScreen = createDeferredScreen((modules) => modules.MemoryScreen);
const PrivacyScreen = createDeferredScreen((modules) => modules.PrivacyScreen);

const Tabs = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}

function TabNavigator(): ReactNode {
  // The planner's tabs mount in the background once their code has loaded.
  const lazy = useDeferredModules() === undefined;
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, lazy }}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Lists" component={ListsScreen} />
      <Tabs.Screen name="Week" component={WeekScreen} />
      <Tabs.Screen name="Lisa" component={ChatScreen} options={{ lazy: true }} />
    </Tabs.Navigator>
  );
}

export function RootNavigator(): ReactNode {
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: useColors().canvas },
  };
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ListDetail" component={ListDetailScreen} />
        <Stack.Screen name="Later" component={LaterScreen} />
        <Stack.Screen name="Done" component={DoneScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Reviews" component={ReviewsScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Memory" component={MemoryScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

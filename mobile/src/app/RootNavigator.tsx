import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { createDeferredComponent } from '../features/deferred';
import { navigationRef, type StackParams, type TabParams } from '../features/routes';
import { TodayScreen } from '../features/today/TodayScreen';
import { useColors } from '../ui/theme';
import { TabBar } from './TabBar';

const InboxScreen = createDeferredComponent((modules) => modules.InboxScreen);
const ListsScreen = createDeferredComponent((modules) => modules.ListsScreen);
const WeekScreen = createDeferredComponent((modules) => modules.WeekScreen);
const ChatScreen = createDeferredComponent((modules) => modules.ChatScreen);
const ListDetailScreen = createDeferredComponent((modules) => modules.ListDetailScreen);
const LaterScreen = createDeferredComponent((modules) => modules.LaterScreen);
const DoneScreen = createDeferredComponent((modules) => modules.DoneScreen);
const RecentlyDeletedScreen = createDeferredComponent((modules) => modules.RecentlyDeletedScreen);
const SearchScreen = createDeferredComponent((modules) => modules.SearchScreen);
const ReviewsScreen = createDeferredComponent((modules) => modules.ReviewsScreen);
const ReviewScreen = createDeferredComponent((modules) => modules.ReviewScreen);
const SettingsScreen = createDeferredComponent((modules) => modules.SettingsScreen);
const MemoryScreen = createDeferredComponent((modules) => modules.MemoryScreen);
const PrivacyScreen = createDeferredComponent((modules) => modules.PrivacyScreen);

const Tabs = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Lists" component={ListsScreen} />
      <Tabs.Screen name="Week" component={WeekScreen} />
      <Tabs.Screen name="Lisa" component={ChatScreen} />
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
      <Stack.Navigator screenOptions={{ headerShown: false }}>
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

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DeletedDiscsScreen } from '../screens/discs/DeletedDiscsScreen';
import { DiscsScreen } from '../screens/discs/DiscsScreen';
import { ExportSheet } from '../screens/export/ExportSheet';
import { MergeSheet } from '../screens/merge/MergeSheet';
import type { StackParams, TabParams } from '../screens/navigation';
import { PlayerScreen } from '../screens/player/PlayerScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StudioScreen } from '../screens/studio/StudioScreen';
import { useTheme } from '../ui/theme';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Studio" component={StudioScreen} />
      <Tab.Screen name="Player" component={PlayerScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigation(): ReactElement {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Discs" component={DiscsScreen} options={{ title: 'My discs' }} />
        <Stack.Screen
          name="DeletedDiscs"
          component={DeletedDiscsScreen}
          options={{ title: 'Recently deleted' }}
        />
        <Stack.Group screenOptions={{ presentation: 'transparentModal', animation: 'fade' }}>
          <Stack.Screen name="Merge" component={MergeSheet} />
          <Stack.Screen name="Export" component={ExportSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { StackParams, TabParams } from '../lib/navigation/routeParams';
import { dismissStaleToast } from '../lib/state/toast';
import { useTheme } from '../lib/theme/theme';
import { CheckerPage } from './checker/CheckerPage';
import { ComparisonPage } from './comparison/ComparisonPage';
import { DeviceEditorPage } from './device-editor/DeviceEditorPage';
import { ExportPage } from './export/ExportPage';
import { ImportPage } from './import/ImportPage';
import { LibraryPage } from './library/LibraryPage';
import { MeasurementGuidePage } from './measurement-guide/MeasurementGuidePage';
import { SavedPage } from './saved/SavedPage';
import { SettingsPage } from './settings/SettingsPage';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Checker" component={CheckerPage} />
      <Tab.Screen name="Library" component={LibraryPage} />
      <Tab.Screen name="Saved" component={SavedPage} />
      <Tab.Screen name="Settings" component={SettingsPage} />
    </Tab.Navigator>
  );
}

export function RootNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator
        screenListeners={{ blur: dismissStaleToast }}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="DeviceEditor" component={DeviceEditorPage} />
        <Stack.Screen name="MeasurementGuide" component={MeasurementGuidePage} />
        <Stack.Screen name="Export" component={ExportPage} />
        <Stack.Screen name="Comparison" component={ComparisonPage} />
        <Stack.Screen name="Import" component={ImportPage} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

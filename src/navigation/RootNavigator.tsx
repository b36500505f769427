import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useColors } from '../hooks/useColors';
import { AboutScreen } from '../screens/about/AboutScreen';
import { LicenseSheet } from '../screens/about/LicenseSheet';
import { LicensesScreen } from '../screens/about/LicensesScreen';
import { PermissionsScreen } from '../screens/about/PermissionsScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { RestoreBackupSheet } from '../screens/backup/RestoreBackupSheet';
import { CreateScreen } from '../screens/create/CreateScreen';
import { ClearHistorySheet } from '../screens/history/ClearHistorySheet';
import { HistoryMenuSheet } from '../screens/history/HistoryMenuSheet';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { AddToFolderSheet } from '../screens/home/sheets/AddToFolderSheet';
import { AppActionsSheet } from '../screens/home/sheets/AppActionsSheet';
import { HomeMenuSheet } from '../screens/home/sheets/HomeMenuSheet';
import { ItemActionsSheet } from '../screens/home/sheets/ItemActionsSheet';
import { MoveToPageSheet } from '../screens/home/sheets/MoveToPageSheet';
import { PinnedCodeScreen } from '../screens/qrDetail/PinnedCodeScreen';
import { QrDetailScreen } from '../screens/qrDetail/QrDetailScreen';
import { CodeChooserSheet } from '../screens/scan/CodeChooserSheet';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { ScanResultScreen } from '../screens/scanResult/ScanResultScreen';
import { HiddenAppsScreen } from '../screens/settings/HiddenAppsScreen';
import { ResetSheet } from '../screens/settings/ResetSheet';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ThemeSheet } from '../screens/settings/ThemeSheet';
import { UsageAppSheet } from '../screens/usage/UsageAppSheet';
import { UsageScreen } from '../screens/usage/UsageScreen';
import { WidgetPickerScreen } from '../screens/widgetPicker/WidgetPickerScreen';
import type { RouteParams } from './routes';
import { useSystemButtons } from './useSystemButtons';

const Stack = createNativeStackNavigator<RouteParams>();

const TRANSPARENT_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: 'transparent' },
};

/** With `getComponent`, Metro evaluates a screen's module when the screen first opens. */
export function RootNavigator(): ReactNode {
  const colors = useColors();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  useSystemButtons(navigationRef);

  return (
    <NavigationContainer ref={navigationRef} theme={TRANSPARENT_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Group screenOptions={{ contentStyle: { backgroundColor: colors.background } }}>
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
          <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
          <Stack.Screen name="Create" getComponent={() => CreateScreen} />
          <Stack.Screen name="HiddenApps" getComponent={() => HiddenAppsScreen} />
          <Stack.Screen name="History" getComponent={() => HistoryScreen} />
          <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
          <Stack.Screen name="Permissions" getComponent={() => PermissionsScreen} />
          <Stack.Screen name="PinnedCode" getComponent={() => PinnedCodeScreen} />
          <Stack.Screen name="QrDetail" getComponent={() => QrDetailScreen} />
          <Stack.Screen name="Scan" getComponent={() => ScanScreen} />
          <Stack.Screen name="ScanResult" getComponent={() => ScanResultScreen} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="Usage" getComponent={() => UsageScreen} />
          <Stack.Screen name="WidgetPicker" getComponent={() => WidgetPickerScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={{ presentation: 'transparentModal', animation: 'fade' }}>
          <Stack.Screen name="AddToFolder" getComponent={() => AddToFolderSheet} />
          <Stack.Screen name="AppActions" getComponent={() => AppActionsSheet} />
          <Stack.Screen name="ClearHistory" getComponent={() => ClearHistorySheet} />
          <Stack.Screen name="CodeChooser" getComponent={() => CodeChooserSheet} />
          <Stack.Screen name="HistoryMenu" getComponent={() => HistoryMenuSheet} />
          <Stack.Screen name="HomeMenu" getComponent={() => HomeMenuSheet} />
          <Stack.Screen name="ItemActions" getComponent={() => ItemActionsSheet} />
          <Stack.Screen name="License" getComponent={() => LicenseSheet} />
          <Stack.Screen name="MoveToPage" getComponent={() => MoveToPageSheet} />
          <Stack.Screen name="Reset" getComponent={() => ResetSheet} />
          <Stack.Screen name="RestoreBackup" getComponent={() => RestoreBackupSheet} />
          <Stack.Screen name="Theme" getComponent={() => ThemeSheet} />
          <Stack.Screen name="UsageApp" getComponent={() => UsageAppSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

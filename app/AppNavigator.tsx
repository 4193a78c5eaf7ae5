import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

import { useColors } from '@/components/theme';
import { createNavigationTheme } from '@/components/theme/libraryThemes';
import { BackupScreen } from '@/screens/Backup/BackupScreen';
import { BoxSizesScreen } from '@/screens/BoxSizes/BoxSizesScreen';
import { CatalogueScreen } from '@/screens/Catalogue/CatalogueScreen';
import { ChargesScreen } from '@/screens/Charges/ChargesScreen';
import { ChecklistScreen } from '@/screens/Checklist/ChecklistScreen';
import { CompanySettingsScreen } from '@/screens/CompanySettings/CompanySettingsScreen';
import { CurrencyScreen } from '@/screens/Currency/CurrencyScreen';
import { DocumentPreviewScreen } from '@/screens/DocumentPreview/DocumentPreviewScreen';
import { ItemEditorScreen } from '@/screens/ItemEditor/ItemEditorScreen';
import { JobDetailScreen } from '@/screens/JobDetail/JobDetailScreen';
import { JobEditorScreen } from '@/screens/JobEditor/JobEditorScreen';
import { JobsScreen } from '@/screens/Jobs/JobsScreen';
import { LegalScreen } from '@/screens/Legal/LegalScreen';
import { QuoteNumberScreen } from '@/screens/QuoteNumber/QuoteNumberScreen';
import { QuotePreviewScreen } from '@/screens/QuotePreview/QuotePreviewScreen';
import { QuoteSettingsScreen } from '@/screens/QuoteSettings/QuoteSettingsScreen';
import { RateCardEditorScreen } from '@/screens/RateCardEditor/RateCardEditorScreen';
import { RateCardsScreen } from '@/screens/RateCards/RateCardsScreen';
import { RestoreScreen } from '@/screens/Restore/RestoreScreen';
import { RoomDetailsScreen } from '@/screens/RoomDetails/RoomDetailsScreen';
import { RoomEditorScreen } from '@/screens/RoomEditor/RoomEditorScreen';
import { SavedChargeEditorScreen } from '@/screens/SavedChargeEditor/SavedChargeEditorScreen';
import { SavedChargesScreen } from '@/screens/SavedCharges/SavedChargesScreen';
import { ScanScreen } from '@/screens/Scan/ScanScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { SignatureScreen } from '@/screens/Signature/SignatureScreen';
import { UpgradeScreen } from '@/screens/Upgrade/UpgradeScreen';
import { VehicleEditorScreen } from '@/screens/VehicleEditor/VehicleEditorScreen';
import { VehiclesScreen } from '@/screens/Vehicles/VehiclesScreen';
import type { RouteParameters } from '@/types/navigation';

import { ScreenStoreProvider } from './ScreenStoreProvider';

const Stack = createNativeStackNavigator<RouteParameters>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  freezeOnBlur: true,
  // From iOS 26 a swipe anywhere goes back by default, even the one that closes a row's Delete button.
  fullScreenGestureEnabled: false,
};

// Not `presentation: 'modal'`: on iOS that would cover toasts, sheets and dialogs.
const OVERLAY: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

export function AppNavigator(): ReactNode {
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ children }) => <ScreenStoreProvider>{children}</ScreenStoreProvider>}
      >
        <Stack.Screen name="Jobs" component={JobsScreen} />
        <Stack.Screen name="JobEditor" component={JobEditorScreen} />
        <Stack.Screen name="JobDetail" component={JobDetailScreen} />
        <Stack.Screen name="Charges" component={ChargesScreen} />
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} options={OVERLAY} />
        <Stack.Screen name="RoomEditor" component={RoomEditorScreen} />
        <Stack.Screen name="RoomDetails" component={RoomDetailsScreen} />
        <Stack.Screen name="Catalogue" component={CatalogueScreen} options={OVERLAY} />
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        <Stack.Screen name="QuotePreview" component={QuotePreviewScreen} />
        <Stack.Screen name="Signature" component={SignatureScreen} options={OVERLAY} />
        <Stack.Screen name="DocumentPreview" component={DocumentPreviewScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="CompanySettings" component={CompanySettingsScreen} />
        <Stack.Screen name="QuoteSettings" component={QuoteSettingsScreen} />
        <Stack.Screen name="QuoteNumber" component={QuoteNumberScreen} />
        <Stack.Screen name="Currency" component={CurrencyScreen} />
        <Stack.Screen name="BoxSizes" component={BoxSizesScreen} />
        <Stack.Screen name="Vehicles" component={VehiclesScreen} />
        <Stack.Screen name="VehicleEditor" component={VehicleEditorScreen} />
        <Stack.Screen name="SavedCharges" component={SavedChargesScreen} />
        <Stack.Screen name="SavedChargeEditor" component={SavedChargeEditorScreen} />
        <Stack.Screen name="RateCards" component={RateCardsScreen} />
        <Stack.Screen name="RateCardEditor" component={RateCardEditorScreen} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} options={OVERLAY} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import { useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { FONT_ASSETS } from '@/components/theme/fontAssets';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useEntitlementRefresh } from '@/hooks/useEntitlementRefresh';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectStartupStatus } from '@/redux/selectors/storage';
import { retrySaves } from '@/redux/thunks/saves';
import { loadApp } from '@/redux/thunks/startup';

import { AppNavigator } from './AppNavigator';
import { LaunchScreen } from './LaunchScreen';
import { RecoveryScreen } from './RecoveryScreen';
import { ToastHost } from './ToastHost';

/** Loads the fonts and the stored data, then shows the navigator. */
export function AppContent(): ReactNode {
  const dispatch = useAppDispatch();
  const startupStatus = useAppSelector(selectStartupStatus);
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    dispatch(loadApp());
  }, [dispatch]);
  useAppStateChange('background', () => dispatch(retrySaves()));
  useEntitlementRefresh();

  if (startupStatus === 'loading' || !(hasLoadedFonts || fontError)) return <LaunchScreen />;
  if (startupStatus === 'failed') {
    return <RecoveryScreen failure="startup" onRecover={() => dispatch(loadApp())} />;
  }

  return (
    <ErrorBoundary FallbackComponent={RenderFailure}>
      <AppNavigator />
      <ToastHost />
    </ErrorBoundary>
  );
}

function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactNode {
  return <RecoveryScreen failure="render" onRecover={resetErrorBoundary} />;
}

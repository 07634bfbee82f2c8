import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './components/common/CrashBoundary';
import { ToastHost, useToastEffects } from './components/common/Toast';
import { DeviceContext } from './hooks/useDevice';
import { useNetworkMonitor } from './hooks/useNetworkMonitor';
import { restoreLanguage } from './i18n/languageSetting';
import { RootNavigator } from './navigation/RootNavigator';
import { setApiBaseUrl } from './services/api/transport';
import { restoreSession } from './store/sessionLifecycle';
import { fontAssets } from './theme/typography';

function useRestoredState(device, apiBaseUrl) {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    setApiBaseUrl(apiBaseUrl);
    Promise.all([restoreLanguage(device), restoreSession(device)])
      // Unreadable storage leads to Sign-in, not to an endless splash screen.
      .catch(console.error)
      .then(() => setIsRestored(true));
  }, [device, apiBaseUrl]);

  return isRestored;
}

function AppContent({ onReady }) {
  useNetworkMonitor();
  useToastEffects();
  useEffect(() => void onReady?.(), [onReady]);

  return (
    <CrashBoundary>
      <RootNavigator />
      <ToastHost />
    </CrashBoundary>
  );
}

/** @param {{ device: import('./hooks/useDevice').Device, apiBaseUrl: string, onReady?: () => void }} props */
export function App({ device, apiBaseUrl, onReady }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestored = useRestoredState(device, apiBaseUrl);
  if (!isRestored || !(areFontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <AppContent onReady={onReady} />
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

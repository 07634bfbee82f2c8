import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './src/App';
import { DatePicker } from './src/services/device/DatePicker';
import * as files from './src/services/device/files';
import * as images from './src/services/device/images';
import * as locale from './src/services/device/locale';
import { createNetworkMonitor } from './src/services/device/network';
import { PdfViewer } from './src/services/device/PdfViewer';
import * as pickers from './src/services/device/pickers';
import { keyValueStorage, tokenStorage } from './src/services/device/storage';
import * as system from './src/services/device/system';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!apiBaseUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the JavaScript bundle is built');
}

/** @type {import('./src/hooks/useDevice').Device} */
const device = {
  tokenStorage,
  keyValueStorage,
  network: createNetworkMonitor(apiBaseUrl),
  pickers,
  images,
  files,
  locale,
  system,
  DatePicker,
  PdfViewer,
};

function PhoneApp() {
  return <App device={device} apiBaseUrl={apiBaseUrl} onReady={SplashScreen.hide} />;
}

SplashScreen.preventAutoHideAsync();
registerRootComponent(PhoneApp);

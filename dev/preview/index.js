/** The browser preview's entry point: the phone app with browser stand-ins for its device. */
import './preview.css';

import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { browserDevice, layoutDirection } from './browserDevice';
import { App } from '../../src/App';

// The exported preview is served by the stand-in server itself.
const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;

document.documentElement.dir = layoutDirection;

function PreviewApp() {
  return (
    <View dir={layoutDirection} style={{ flex: 1 }}>
      <App device={browserDevice} apiBaseUrl={apiBaseUrl} />
    </View>
  );
}

registerRootComponent(PreviewApp);

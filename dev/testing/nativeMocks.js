/** Replaces the libraries that need native layout or native events. */
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Reading React Native's deprecated InteractionManager, as the stack navigator does, logs a warning.
Object.defineProperty(require('react-native'), 'InteractionManager', { value: undefined });
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 68 }),
}));

const { WebSocket } = require('ws');

/** React Native reports a socket error as an event; ws throws unless something listens. */
globalThis.WebSocket = class extends WebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
};

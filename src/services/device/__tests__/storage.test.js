import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from '../storage';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
}));

test('tokens go to the keychain of this device only', async () => {
  await tokenStorage.setItem('crewdesk.tokens', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('crewdesk.tokens', 'secret', {
    keychainAccessible: 'this device only',
  });
});

import * as Haptics from 'expo-haptics';
import { Share } from 'react-native';

import { playSuccessHaptic, shareText } from '../system';

jest.mock('expo-haptics');

test('the success haptic is a light impact', () => {
  playSuccessHaptic();

  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
});

test('a dismissed share sheet is not an error', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await shareText('abcd-efgh');

  expect(Share.share).toHaveBeenCalledWith({ message: 'abcd-efgh' });
});

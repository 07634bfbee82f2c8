import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { applyLayoutDirection, getPreferredLanguages } from '../locale';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ur' }, { languageCode: 'ar' }],
}));

test("getPreferredLanguages keeps the phone's order", () => {
  expect(getPreferredLanguages()).toEqual(['ur', 'ar']);
});

test.each([
  [false, 'rtl', true, 1],
  [true, 'ltr', false, 1],
  [true, 'rtl', true, 0],
  [false, 'ltr', false, 0],
])(
  'with isRTL=%s, direction %s sets %s and reloads %i times',
  async (isRTL, direction, expectedFlag, reloadCount) => {
    Object.assign(I18nManager, { isRTL, allowRTL: jest.fn(), forceRTL: jest.fn() });
    reloadAppAsync.mockClear();

    await applyLayoutDirection(direction);

    expect(I18nManager.allowRTL).toHaveBeenCalledWith(expectedFlag);
    expect(I18nManager.forceRTL).toHaveBeenCalledWith(expectedFlag);
    expect(reloadAppAsync).toHaveBeenCalledTimes(reloadCount);
  },
);

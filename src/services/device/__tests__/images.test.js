import { ImageManipulator } from 'expo-image-manipulator';

import { convertToJpeg } from '../images';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 2048 })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(size) {
  const image = {
    ...size,
    saveAsync: async ({ format }) => ({ uri: `file:///converted.${format}` }),
  };
  const context = { resize: jest.fn(() => context), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('a HEIC photo becomes a JPEG file with its size', async () => {
  mockImage({ width: 800, height: 600 });

  const file = await convertToJpeg({ uri: 'file:///a.heic' }, 'Photo.jpg');

  expect(file).toEqual({
    uri: 'file:///converted.jpeg',
    name: 'Photo.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 2048,
  });
});

test.each([
  [{ width: 4032, height: 3024 }, [[{ width: 2048 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 2048 }]]],
  [{ width: 2048, height: 1536 }, []],
])('a photo of %j is resized with %j', async (size, expectedCalls) => {
  const context = mockImage(size);

  await convertToJpeg({ uri: 'file:///a.heic' }, 'Photo.jpg');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

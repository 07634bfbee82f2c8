import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.75;

function scaleDownImage(image) {
  if (Math.max(image.width, image.height) <= MAX_EDGE_PIXELS) return image;
  const longEdge = image.width >= image.height ? 'width' : 'height';
  return ImageManipulator.manipulate(image)
    .resize({ [longEdge]: MAX_EDGE_PIXELS })
    .renderAsync();
}

/**
 * Re-encodes a photo of any format, HEIC included, as a JPEG that suits a slow connection.
 * @returns {Promise<import('../../hooks/useDevice').LocalFile>}
 */
export async function convertToJpeg(photo, name) {
  const originalImage = await ImageManipulator.manipulate(photo.uri).renderAsync();
  const image = await scaleDownImage(originalImage);
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri, name, mimeType: 'image/jpeg', sizeBytes: new File(uri).size };
}

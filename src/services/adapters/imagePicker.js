import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/**
 * Opens the system's photo picker, which needs no permission. Resolves to a PNG of at most
 * `maxSize` pixels a side as `{ dataUri, width, height }`, or to null when cancelled.
 */
export async function pickImage({ maxSize }) {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (canceled) {
    return null;
  }
  const [{ uri, width, height }] = assets;
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxSize) {
    context.resize(width >= height ? { width: maxSize } : { height: maxSize });
  }
  const image = await context.renderAsync();
  const png = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  return { dataUri: `data:image/png;base64,${png.base64}`, width: png.width, height: png.height };
}

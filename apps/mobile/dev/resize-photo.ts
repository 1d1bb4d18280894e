import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

interface ResizedPhoto {
  uri: string;
  base64: string;
}

/** Stands in for react-native-compressor, which Expo Go does not include. */
export async function resizePhoto(uri: string, maxSidePx: number): Promise<ResizedPhoto> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const scale = Math.min(maxSidePx / Math.max(original.width, original.height), 1);
  const resized = await ImageManipulator.manipulate(uri)
    .resize({ width: Math.floor(original.width * scale) })
    .renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
  return { uri: result.uri, base64: result.base64 ?? '' };
}

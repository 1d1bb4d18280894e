import { Image } from 'react-native-compressor';
import { deleteCacheFile } from './cache-files.ts';

export async function readPhoto(uri: string, maxSidePx: number): Promise<string> {
  try {
    // With base64 output the compressor writes no file and always encodes JPEG, also from HEIC.
    const base64 = await Image.compress(uri, {
      compressionMethod: 'auto',
      maxWidth: maxSidePx,
      maxHeight: maxSidePx,
      quality: 0.8,
      output: 'jpg',
      returnableOutputType: 'base64',
    });
    // Android's encoder inserts line breaks.
    return base64.replace(/\s/g, '');
  } finally {
    deleteCacheFile(uri);
  }
}

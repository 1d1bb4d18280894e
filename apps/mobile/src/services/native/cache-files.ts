import { File } from 'expo-file-system';

/** The camera and the picker write each photo to the cache directory, where none may stay. */
export function deleteCacheFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

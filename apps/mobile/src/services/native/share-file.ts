import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { SharedFile } from '../services.ts';

const DIRECTORY_NAME = 'shared-files';

export function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, DIRECTORY_NAME, name);
  try {
    file.create({ intermediates: true, overwrite: true });
    // Written as bytes, so that no native string conversion can drop a byte order mark.
    file.write(new TextEncoder().encode(content));
    await shareAsync(file.uri, { mimeType });
  } catch (error) {
    deleteSharedFiles();
    throw error;
  }
  // On Android the receiving app may read the file later: it stays until the app or session ends.
  if (Platform.OS === 'ios') deleteSharedFiles();
}

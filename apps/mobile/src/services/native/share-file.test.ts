import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { shareFile } from './share-file.ts';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { name: 'diary.csv', mimeType: 'text/csv', content: '\uFEFFä' };

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

describe('shareFile', () => {
  it('shares the content as UTF-8 with its byte order mark', async () => {
    let sharedBytes;
    shareAsync.mockImplementation(async () => void (sharedBytes = await getSharedFile().bytes()));

    await shareFile(CSV_FILE);

    expect([...sharedBytes]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa4]);
  });

  it('keeps the file after sharing on Android only', async () => {
    shareAsync.mockResolvedValue();

    await shareFile(CSV_FILE);

    expect(getSharedFile().exists).toBe({ android: true, ios: false }[Platform.OS]);
  });

  it('deletes the file when sharing fails', async () => {
    shareAsync.mockRejectedValue(new Error('No activity'));

    await expect(shareFile(CSV_FILE)).rejects.toThrow('No activity');

    expect(getSharedFile().exists).toBe(false);
  });
});

import { Image } from 'react-native-compressor';
import { deleteCacheFile } from './cache-files.ts';
import { readPhoto } from './read-photo.ts';

jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn() } }));
jest.mock('./cache-files.ts', () => ({ deleteCacheFile: jest.fn() }));

describe('readPhoto', () => {
  it('has a HEIC photo converted to a JPEG of at most 1280 px', async () => {
    Image.compress.mockResolvedValue('anBlZw==');

    await readPhoto('file:///cache/photo.heic', 1280);

    expect(Image.compress).toHaveBeenCalledWith(
      'file:///cache/photo.heic',
      expect.objectContaining({
        output: 'jpg',
        returnableOutputType: 'base64',
        maxWidth: 1280,
        maxHeight: 1280,
      }),
    );
  });

  it("removes the line breaks of Android's encoder", async () => {
    Image.compress.mockResolvedValue('anBl\nZw==\n');

    expect(await readPhoto('file:///cache/photo.jpg', 1280)).toBe('anBlZw==');
  });

  it('deletes the cache file when the compression fails', async () => {
    Image.compress.mockRejectedValue(new Error('Unreadable image'));

    await expect(readPhoto('file:///cache/broken.jpg', 1280)).rejects.toThrow('Unreadable image');

    expect(deleteCacheFile).toHaveBeenCalledWith('file:///cache/broken.jpg');
  });
});

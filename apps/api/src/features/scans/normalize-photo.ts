import sharp from 'sharp';
import { ApiError } from '../../http/api-error.ts';

const MAX_INPUT_PIXELS = 64_000_000;

// Optimized Huffman tables save 3 % of the bytes, but nearly double the time.
const JPEG_OPTIONS = { quality: 85, optimizeCoding: false };

// Uploads are untrusted: allow the decoders of photo formats only, not those of SVG or TIFF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
// No photo is decoded twice, and none should stay in memory.
sharp.cache(false);

/** Returns an upright JPEG of at most `maxSidePx`, without metadata such as the GPS position. */
export async function normalizePhoto(photoBase64: string, maxSidePx: number): Promise<Buffer> {
  // The bytes decide the format; a data URL's declared type is ignored.
  const bytes = Buffer.from(photoBase64.replace(/^data:[^,]{0,100},/, ''), 'base64');
  try {
    return await sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS })
      .rotate()
      .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg(JPEG_OPTIONS)
      .toBuffer();
  } catch (error) {
    throw new ApiError(
      'invalidPhoto',
      `photoBase64 must be a JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXELS} pixels`,
      { cause: error },
    );
  }
}

import type { Response } from 'undici';
import { PageFetchError } from './page-fetcher.ts';

const CHARSET = /charset=["']?([\w-]+)/i;
const LATIN_CHARSET = /^(?:iso-8859-15?|latin1|windows-1252)$/i;
const META_CHARSET_SEARCH_BYTES = 1024;

/** `maxBytes` limits the decompressed body. */
export async function readPageText(response: Response, maxBytes: number): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new PageFetchError('tooLarge', `The page has more than ${maxBytes} bytes`);
    }
    chunks.push(chunk);
  }

  const bytes = Buffer.concat(chunks);
  const [, charset = ''] =
    CHARSET.exec(response.headers.get('content-type') ?? '') ??
    CHARSET.exec(bytes.toString('latin1', 0, META_CHARSET_SEARCH_BYTES)) ??
    [];
  const decoder = new TextDecoder(LATIN_CHARSET.test(charset) ? 'windows-1252' : 'utf-8');
  // Without `stream`, Node decodes windows-1252 as Latin-1 and loses the dash of "50–60 g".
  return decoder.decode(bytes, { stream: true });
}

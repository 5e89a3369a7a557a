import {
  getBOMEncoding,
  isomorphicDecode,
  TextDecoder,
} from '@exodus/bytes/encoding.js';
import { ImportError } from './ImportError';

const DECLARATION_PATTERN = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([^"']+)["']/;

/** Returns the encoding that a document states in its byte order mark or its XML declaration. */
function readEncodingLabel(firstChunk: Uint8Array): string {
  const markedEncoding = getBOMEncoding(firstChunk);
  if (markedEncoding) {
    return markedEncoding;
  }
  const text = isomorphicDecode(firstChunk);
  if (/^\s*[^\s<]/.test(text)) {
    throw new ImportError('notGpx', 'The document does not start with "<"');
  }
  return DECLARATION_PATTERN.exec(text)?.[1] ?? 'utf-8';
}

/** Returns a function that decodes the consecutive chunks of one document, or throws an ImportError. */
export function createXmlDecoder(): (chunk: Uint8Array) => string {
  let label: string | undefined;
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  return chunk => {
    label ??= readEncodingLabel(chunk);
    try {
      decoder ??= new TextDecoder(label, { fatal: true });
      return decoder.decode(chunk, { stream: true });
    } catch (error) {
      throw new ImportError(
        'wrongEncoding',
        `Decoding as ${label} failed: ${error}`,
      );
    }
  };
}

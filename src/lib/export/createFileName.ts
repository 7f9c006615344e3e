const FALLBACK_BASE_NAME = 'RackGauge';
/** File systems allow 255 bytes. The rest is for the extension and a suffix such as " (2)". */
const MAX_BASE_NAME_BYTES = 200;
/**
 * Path and URL syntax, characters that Windows rejects, control characters, unpaired surrogates
 * (on which encodeURIComponent throws) and bidirectional overrides.
 */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
/** A leading dot hides a file, and Windows drops trailing dots and spaces. */
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

function truncateToBytes(text: string, maxBytes: number): string {
  let truncated = '';
  let byteCount = 0;
  for (const character of text) {
    // iOS decomposes file names, which doubles the size of kana such as "が".
    byteCount += countUtf8Bytes(character.normalize('NFD'));
    if (byteCount > maxBytes) break;
    truncated += character;
  }
  return truncated;
}

/** Converts any `name` to a file name that is valid on the phone and wherever it is shared to. */
export function createFileName(name: string, extension: 'png' | 'csv' | 'json'): string {
  const sanitized = name
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(OUTER_DOTS_AND_SPACES, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_$2');
  const baseName = truncateToBytes(sanitized, MAX_BASE_NAME_BYTES).replace(
    OUTER_DOTS_AND_SPACES,
    '',
  );
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}

import { createFileTooLargeError, FileError, MAX_FILE_BYTES } from './fileErrors';

export const BYTE_ORDER_MARK = '\ufeff';

/** What a UTF-8 decoder substitutes for invalid bytes. */
export const REPLACEMENT_CHARACTER = '\ufffd';

// Hermes provides TextEncoder, but React Native's type declarations omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export function exceedsMaxFileBytes(text: string): boolean {
  return new TextEncoder().encode(text).length > MAX_FILE_BYTES;
}

/** Returns `text` without its byte order mark. Throws FileError when it is blank or too large. */
export function getFileContent(text: string): string {
  if (exceedsMaxFileBytes(text)) throw createFileTooLargeError();
  if (!/\S/.test(text)) throw new FileError({ code: 'empty' });
  return text.startsWith(BYTE_ORDER_MARK) ? text.slice(BYTE_ORDER_MARK.length) : text;
}

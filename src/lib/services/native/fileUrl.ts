const FILE_SCHEME = 'file://';

/** The share sheet and the photo library parse URLs, so each segment is percent-encoded. */
export function toFileUrl(filePath: string): string {
  return FILE_SCHEME + filePath.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs strips the scheme from a URL but does not decode its percent escapes. */
export function toFilePath(fileUrl: string): string {
  return decodeURIComponent(fileUrl.slice(FILE_SCHEME.length));
}

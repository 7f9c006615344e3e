import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { PickFileOptions, PickFileResult } from '../services';
import { deleteCacheDirectory, getFileSizeBytes, readTextFile } from './fileSystem';
import { toFilePath } from './fileUrl';

/** Android fails to copy an empty file, and reports that only through this message. */
const EMPTY_FILE_COPY_ERROR = 'No data was copied to the destination file';

/** Returns null when the user cancels. */
async function pickDocument(
  fileType: PickFileOptions['fileType'],
): Promise<DocumentPickerResponse | null> {
  // Android document providers disagree on MIME types, and a filter would disable valid files.
  const type = Platform.OS === 'android' ? types.allFiles : types[fileType];
  try {
    const [document] = await pick({ type });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

function getParentPath(filePath: string): string {
  return filePath.slice(0, filePath.lastIndexOf('/'));
}

export async function pickTextFile({
  fileType,
  maxBytes,
}: PickFileOptions): Promise<PickFileResult> {
  const document = await pickDocument(fileType);
  if (document === null) return { status: 'canceled' };
  if (document.size !== null && document.size > maxBytes) return { status: 'tooLarge' };

  const copyName = `import.${fileType}`;
  const fileName = document.name ?? copyName;
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: copyName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    if (copy.copyError === EMPTY_FILE_COPY_ERROR) return { status: 'picked', fileName, text: '' };
    throw new Error(`keepLocalCopy failed for "${fileName}": ${copy.copyError}`);
  }

  const copyPath = toFilePath(copy.localUri);
  try {
    // document.size comes from the document provider and can be null or wrong.
    if ((await getFileSizeBytes(copyPath)) > maxBytes) return { status: 'tooLarge' };
    return { status: 'picked', fileName, text: await readTextFile(copyPath) };
  } finally {
    // keepLocalCopy creates a directory for each call.
    await deleteCacheDirectory(getParentPath(copyPath));
  }
}

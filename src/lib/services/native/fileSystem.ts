import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  MainBundlePath,
  mkdir,
  readdir,
  readFile,
  readFileAssets,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import { generateUuid } from '../../records/metadata';
import type { ExportFile } from '../services';

// react-native-share's Android FileProvider exposes no internal directory other than the cache.
const EXPORTS_PATH = `${CachesDirectoryPath}/exports`;
const LAUNCH_ID = generateUuid();

/** Creates `directoryName` in the documents directory and excludes it from iOS backups. */
export function createBackupExcludedDirectory(directoryName: string): Promise<void> {
  return mkdir(`${DocumentDirectoryPath}/${directoryName}`, { NSURLIsExcludedFromBackupKey: true });
}

/**
 * Writes `file` and returns its path. Each call uses a new directory, because a receiving app may
 * still be reading an earlier export with the same fileName.
 */
export async function writeExportFile(file: ExportFile): Promise<string> {
  const directoryPath = `${EXPORTS_PATH}/${LAUNCH_ID}/${generateUuid()}`;
  const filePath = `${directoryPath}/${file.fileName}`;
  await mkdir(directoryPath);
  await writeFile(filePath, file.content, file.encoding);
  return filePath;
}

/** Deletes `directoryPath` recursively. Never rejects: the OS also evicts cache files. */
export function deleteCacheDirectory(directoryPath: string): Promise<void> {
  return unlink(directoryPath).catch(() => undefined);
}

/** Skips the directory of LAUNCH_ID, so it can run concurrently with writeExportFile. */
export async function deleteOldExports(): Promise<void> {
  // readdir rejects until the first export creates EXPORTS_PATH.
  const launchIds = await readdir(EXPORTS_PATH).catch(() => []);
  const oldLaunchIds = launchIds.filter(launchId => launchId !== LAUNCH_ID);
  await Promise.all(
    oldLaunchIds.map(launchId => deleteCacheDirectory(`${EXPORTS_PATH}/${launchId}`)),
  );
}

export async function getFileSizeBytes(filePath: string): Promise<number> {
  const { size } = await stat(filePath);
  return size;
}

/** Keeps a byte order mark and decodes invalid UTF-8 bytes as U+FFFD. */
export function readTextFile(filePath: string): Promise<string> {
  return readFile(filePath, 'utf8');
}

/** Reads the natively linked font, so that Skia and Text share one copy. */
export function readFontBase64(fileName: string): Promise<string> {
  return Platform.OS === 'android'
    ? readFileAssets(`fonts/${fileName}`, 'base64')
    : readFile(`${MainBundlePath}/${fileName}`, 'base64');
}

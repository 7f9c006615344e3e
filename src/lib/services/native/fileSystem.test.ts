import { Platform } from 'react-native';

import * as fs from '../../../../test/reactNativeFsMock';
import type { ExportFile } from '../services';
import { deleteOldExports, readFontBase64, writeExportFile } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../../test/reactNativeFsMock'),
);

const pngFile: ExportFile = {
  fileName: 'check.png',
  mimeType: 'image/png',
  content: 'UE5H',
  encoding: 'base64',
};
const csvFile: ExportFile = {
  fileName: 'devices.csv',
  mimeType: 'text/csv',
  content: '機器奥行',
  encoding: 'utf8',
};

beforeEach(() => {
  jest.resetAllMocks();
  fs.resetFileSystem();
});

describe('writeExportFile', () => {
  test('writes under the cache directory with the given file name', async () => {
    expect(await writeExportFile(pngFile)).toMatch(/^\/caches\/exports\/.+\/check\.png$/);
  });

  test('decodes base64 content', async () => {
    const filePath = await writeExportFile(pngFile);

    expect(await fs.readFile(filePath, 'utf8')).toBe('PNG');
  });

  test('writes text content as UTF-8', async () => {
    const filePath = await writeExportFile(csvFile);

    expect(await fs.readFile(filePath, 'utf8')).toBe('機器奥行');
  });

  test('does not overwrite an earlier export with the same file name', async () => {
    const firstPath = await writeExportFile({ ...csvFile, content: 'first' });

    await writeExportFile({ ...csvFile, content: 'second' });

    expect(await fs.readFile(firstPath, 'utf8')).toBe('first');
  });

  test('recreates the directory after the OS clears the cache', async () => {
    await writeExportFile(pngFile);
    await fs.unlink('/caches/exports');

    const filePath = await writeExportFile(pngFile);

    expect(fs.hasPath(filePath)).toBe(true);
  });
});

describe('deleteOldExports', () => {
  test('deletes the exports of earlier launches and no other cache file', async () => {
    fs.addFile('/caches/exports/launch-1/export-1/check.png', 'old');
    fs.addFile('/caches/exports/launch-2/export-1/check.png', 'old');
    fs.addFile('/caches/other.bin', 'other');

    await deleteOldExports();

    expect(fs.listFilePaths()).toEqual(['/caches/other.bin']);
  });

  test('keeps an earlier export of the current launch', async () => {
    const filePath = await writeExportFile(pngFile);

    await deleteOldExports();

    expect(fs.hasPath(filePath)).toBe(true);
  });

  test('keeps an export that is written concurrently', async () => {
    const [filePath] = await Promise.all([writeExportFile(pngFile), deleteOldExports()]);

    expect(fs.hasPath(filePath)).toBe(true);
  });

  test('resolves when nothing was ever exported', async () => {
    await expect(deleteOldExports()).resolves.toBeUndefined();
  });

  test('continues after a failed deletion', async () => {
    fs.addFile('/caches/exports/launch-1/export-1/check.png', 'old');
    fs.addFile('/caches/exports/launch-2/export-1/check.png', 'old');
    fs.unlink.mockRejectedValueOnce(new Error('EACCES'));

    await deleteOldExports();

    expect(fs.listFilePaths()).toEqual(['/caches/exports/launch-1/export-1/check.png']);
  });
});

describe('readFontBase64', () => {
  test('reads from the main bundle on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    fs.addFile('/RackGauge.app/IBMPlexSansJP-Regular.ttf', 'TTF');

    expect(await readFontBase64('IBMPlexSansJP-Regular.ttf')).toBe('VFRG');
  });

  test('reads from the fonts asset directory on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await readFontBase64('IBMPlexSansJP-Regular.ttf');

    expect(fs.readFileAssets).toHaveBeenCalledWith('fonts/IBMPlexSansJP-Regular.ttf', 'base64');
  });
});

import { keepLocalCopy, pick, type DocumentPickerResponse } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import * as fs from '../../../../test/reactNativeFsMock';
import type { PickFileOptions } from '../services';
import { pickTextFile } from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../../test/reactNativeFsMock'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { allFiles: '*/*', csv: 'public.comma-separated-values-text', json: 'public.json' },
}));

const SOURCE_URI = 'content://documents/rack%20A.csv';
const options: PickFileOptions = { fileType: 'csv', maxBytes: 10 };

function stubPickedDocument(overrides: Partial<DocumentPickerResponse>): void {
  const document = { uri: SOURCE_URI, name: 'rack A.csv', size: 6, ...overrides };
  jest.mocked(pick).mockResolvedValue([document as DocumentPickerResponse]);
}

function stubLocalCopy(text: string): void {
  fs.addFile('/caches/copy 1/import.csv', text);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', sourceUri: SOURCE_URI, localUri: 'file:///caches/copy%201/import.csv' },
    ]);
}

function stubCopyError(copyError: string): void {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri: SOURCE_URI, copyError }]);
}

beforeEach(() => {
  jest.resetAllMocks();
  fs.resetFileSystem();
  stubPickedDocument({});
  stubLocalCopy('機器');
});

test.each([
  ['ios', 'csv', 'public.comma-separated-values-text'],
  ['ios', 'json', 'public.json'],
  ['android', 'csv', '*/*'],
  ['android', 'json', '*/*'],
] as const)('on %s, filters %s files by %s', async (platform, fileType, expectedType) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await pickTextFile({ ...options, fileType });

  expect(pick).toHaveBeenCalledWith({ type: expectedType });
});

describe.each(['ios', 'android'] as const)('pickTextFile on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('returns the name and text of the picked file', async () => {
    expect(await pickTextFile(options)).toEqual({
      status: 'picked',
      fileName: 'rack A.csv',
      text: '機器',
    });
  });

  test('copies the unchanged URI to the cache under a fixed name', async () => {
    await pickTextFile(options);

    expect(keepLocalCopy).toHaveBeenCalledWith({
      files: [{ uri: 'content://documents/rack%20A.csv', fileName: 'import.csv' }],
      destination: 'cachesDirectory',
    });
  });

  test('uses a default name when the provider reports none', async () => {
    stubPickedDocument({ name: null });

    expect(await pickTextFile(options)).toMatchObject({ fileName: 'import.csv' });
  });

  test('returns canceled when the user cancels', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickTextFile(options)).toEqual({ status: 'canceled' });
  });

  test.each(['ASYNC_OP_IN_PROGRESS', 'UNABLE_TO_OPEN_FILE_TYPE', 'NULL_PRESENTER'])(
    'rejects when the picker fails with %s',
    async code => {
      jest.mocked(pick).mockRejectedValue({ code });

      await expect(pickTextFile(options)).rejects.toEqual({ code });
    },
  );

  test('rejects when the copy fails', async () => {
    stubCopyError('Permission denied');

    await expect(pickTextFile(options)).rejects.toThrow(
      'keepLocalCopy failed for "rack A.csv": Permission denied',
    );
  });

  test('reads a file of exactly maxBytes', async () => {
    stubPickedDocument({ size: 10 });
    stubLocalCopy('0123456789');

    expect(await pickTextFile(options)).toMatchObject({ status: 'picked', text: '0123456789' });
  });

  test('does not copy a file whose reported size exceeds maxBytes', async () => {
    stubPickedDocument({ size: 11 });

    expect(await pickTextFile(options)).toEqual({ status: 'tooLarge' });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test.each([null, 0])('does not read an oversized file whose reported size is %s', async size => {
    stubPickedDocument({ size });
    stubLocalCopy('0123456789A');

    expect(await pickTextFile(options)).toEqual({ status: 'tooLarge' });
    expect(fs.readFile).not.toHaveBeenCalled();
  });

  test('deletes only the directory of the copy after reading', async () => {
    await pickTextFile(options);

    expect(await fs.readdir('/caches')).toEqual([]);
  });

  test('deletes the copy when the read fails', async () => {
    fs.readFile.mockRejectedValue(new Error('EIO'));

    await expect(pickTextFile(options)).rejects.toThrow('EIO');
    expect(fs.listFilePaths()).toEqual([]);
  });

  test('returns the text when the copy cannot be deleted', async () => {
    fs.unlink.mockRejectedValue(new Error('EACCES'));

    expect(await pickTextFile(options)).toMatchObject({ status: 'picked', text: '機器' });
  });
});

describe.each([0, null])('an empty file whose reported size is %s', size => {
  beforeEach(() => stubPickedDocument({ size }));

  test('returns empty text on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    stubLocalCopy('');

    expect(await pickTextFile(options)).toEqual({
      status: 'picked',
      fileName: 'rack A.csv',
      text: '',
    });
  });

  test('returns empty text on Android, where the copy fails', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    stubCopyError('No data was copied to the destination file');

    expect(await pickTextFile(options)).toEqual({
      status: 'picked',
      fileName: 'rack A.csv',
      text: '',
    });
  });
});

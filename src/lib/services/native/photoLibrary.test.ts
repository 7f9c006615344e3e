import {
  CameraRoll,
  iosRequestReadWriteGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';

import * as fs from '../../../../test/reactNativeFsMock';
import type { ExportFile } from '../services';
import { saveToPhotos } from './photoLibrary';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../../test/reactNativeFsMock'),
);
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
  iosRequestReadWriteGalleryPermission: jest.fn(),
}));

const saveAsset = jest.mocked(CameraRoll.saveAsset);
const requestIosPermission = jest.mocked(iosRequestReadWriteGalleryPermission);
const requestAndroidPermission = jest.spyOn(PermissionsAndroid, 'request');

const pngFile: ExportFile = {
  fileName: 'check.png',
  mimeType: 'image/png',
  content: 'UE5H',
  encoding: 'base64',
};

function setPlatform(os: 'ios' | 'android', version: string | number): void {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.resetAllMocks();
  fs.resetFileSystem();
  requestIosPermission.mockResolvedValue('granted');
  requestAndroidPermission.mockResolvedValue('granted');
});

describe.each([
  ['ios', '18.0'],
  ['android', 28],
  ['android', 29],
] as const)('saveToPhotos with access on %s %s', (os, version) => {
  beforeEach(() => setPlatform(os, version));

  test('saves an encoded file URL as a photo without an album', async () => {
    await saveToPhotos({ ...pngFile, fileName: '機器 A.png' });

    expect(saveAsset).toHaveBeenCalledWith(
      expect.stringMatching(/^file:\/\/\/caches\/exports\/.+\/%E6%A9%9F%E5%99%A8%20A\.png$/),
      { type: 'photo' },
    );
  });

  test('returns saved when saveAsset resolves without an asset', async () => {
    expect(await saveToPhotos(pngFile)).toBe('saved');
  });

  test('rejects when the write fails', async () => {
    fs.writeFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(saveToPhotos(pngFile)).rejects.toThrow('ENOSPC');
  });

  test('rejects on E_UNABLE_TO_SAVE, which is not a denial', async () => {
    saveAsset.mockRejectedValue({ code: 'E_UNABLE_TO_SAVE' });

    await expect(saveToPhotos(pngFile)).rejects.toEqual({ code: 'E_UNABLE_TO_SAVE' });
  });
});

describe('photo access on iOS', () => {
  beforeEach(() => setPlatform('ios', '18.0'));

  test('saves with limited access', async () => {
    requestIosPermission.mockResolvedValue('limited');

    expect(await saveToPhotos(pngFile)).toBe('saved');
  });

  test.each(['denied', 'blocked', 'unavailable', 'not-determined'] as const)(
    'returns denied without saving when the status is %s',
    async status => {
      requestIosPermission.mockResolvedValue(status);

      expect(await saveToPhotos(pngFile)).toBe('denied');
      expect(saveAsset).not.toHaveBeenCalled();
    },
  );

  test.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
    'returns denied when saveAsset rejects with %s',
    async code => {
      saveAsset.mockRejectedValue(Object.assign(new Error('No access'), { code }));

      expect(await saveToPhotos(pngFile)).toBe('denied');
    },
  );
});

describe('photo access on Android', () => {
  test('requests no permission on API 29', async () => {
    setPlatform('android', 29);

    await saveToPhotos(pngFile);

    expect(requestAndroidPermission).not.toHaveBeenCalled();
    expect(requestIosPermission).not.toHaveBeenCalled();
  });

  test('requests WRITE_EXTERNAL_STORAGE on API 28', async () => {
    setPlatform('android', 28);

    await saveToPhotos(pngFile);

    expect(requestAndroidPermission).toHaveBeenCalledWith(
      'android.permission.WRITE_EXTERNAL_STORAGE',
    );
  });

  test.each(['denied', 'never_ask_again'] as const)(
    'returns denied without saving when the status on API 28 is %s',
    async status => {
      setPlatform('android', 28);
      requestAndroidPermission.mockResolvedValue(status);

      expect(await saveToPhotos(pngFile)).toBe('denied');
      expect(saveAsset).not.toHaveBeenCalled();
    },
  );
});

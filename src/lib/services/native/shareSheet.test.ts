import { Platform } from 'react-native';
import Share from 'react-native-share';

import * as fs from '../../../../test/reactNativeFsMock';
import type { ExportFile } from '../services';
import { shareFile } from './shareSheet';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../../test/reactNativeFsMock'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const pngFile: ExportFile = {
  fileName: 'check.png',
  mimeType: 'image/png',
  content: 'UE5H',
  encoding: 'base64',
};

describe.each(['ios', 'android'] as const)('shareFile on %s', platform => {
  beforeEach(() => {
    jest.resetAllMocks();
    fs.resetFileSystem();
    jest.replaceProperty(Platform, 'OS', platform);
    jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
  });

  test('shares one encoded file URL with its MIME type', async () => {
    await shareFile({ ...pngFile, fileName: '機器 A.png' });

    expect(Share.open).toHaveBeenCalledWith({
      url: expect.stringMatching(/^file:\/\/\/caches\/exports\/.+\/%E6%A9%9F%E5%99%A8%20A\.png$/),
      type: 'image/png',
      failOnCancel: false,
    });
  });

  test('resolves when the user dismisses the sheet', async () => {
    jest
      .mocked(Share.open)
      .mockResolvedValue({ success: false, dismissedAction: true, message: '' });

    await expect(shareFile(pngFile)).resolves.toBeUndefined();
  });

  test('keeps the file after the sheet closes', async () => {
    await shareFile(pngFile);

    expect(fs.listFilePaths()).toHaveLength(1);
  });

  test('rejects without opening the sheet when the write fails', async () => {
    fs.writeFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(shareFile(pngFile)).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
  });

  test('rejects when the sheet fails', async () => {
    jest.mocked(Share.open).mockRejectedValue(new Error('activityError'));

    await expect(shareFile(pngFile)).rejects.toThrow('activityError');
  });
});

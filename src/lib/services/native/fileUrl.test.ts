import { toFilePath, toFileUrl } from './fileUrl';

describe.each([
  ['/caches/check.png', 'file:///caches/check.png'],
  ['/caches/rack A.png', 'file:///caches/rack%20A.png'],
  ['/caches/機器.png', 'file:///caches/%E6%A9%9F%E5%99%A8.png'],
  ['/caches/#1?50%.png', 'file:///caches/%231%3F50%25.png'],
])('%s', (filePath, fileUrl) => {
  test('toFileUrl encodes the path', () => {
    expect(toFileUrl(filePath)).toBe(fileUrl);
  });

  test('toFilePath decodes the URL', () => {
    expect(toFilePath(fileUrl)).toBe(filePath);
  });
});

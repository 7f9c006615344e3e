import { createI18n } from '../i18n/createI18n';
import { LANGUAGES } from '../records/settings';
import {
  createFileTooLargeError,
  describeFileError,
  FileError,
  type FileErrorReason,
} from './fileErrors';

describe.each(LANGUAGES)('describeFileError in %s', language => {
  const { t } = createI18n(language);

  test('names the size limit', () => {
    expect(describeFileError(createFileTooLargeError(), t)).toContain('20 MB');
  });

  test.each<[FileErrorReason, RegExp]>([
    [{ code: 'notUtf8' }, /CSV UTF-8/],
    [{ code: 'backupTooLarge' }, /20 MB/],
    [{ code: 'missingColumns', columns: ['depth_mm'] }, /depth_mm/],
    [{ code: 'missingColumns', columns: ['model', 'depth_mm'] }, /model, depth_mm/],
    [{ code: 'duplicateColumns', columns: ['depth', '奥行'] }, /depth, 奥行/],
    [{ code: 'unsupportedUnit', text: 'Depth (in)' }, /Depth \(in\)/],
    [{ code: 'misspelledColumn', header: 'cabels', expectedHeader: 'cables' }, /cabels.*cables/],
    [{ code: 'truncatedCsv', lineNumber: 17 }, /17/],
    [{ code: 'unbalancedQuote', lineNumber: 17 }, /17/],
    [{ code: 'secondHeader', lineNumber: 17 }, /17/],
    [{ code: 'invalidDevice', recordNumber: 17 }, /17/],
    [{ code: 'invalidCheck', recordNumber: 17 }, /17/],
  ])('gives the details of %j', (reason, expected) => {
    expect(describeFileError(new FileError(reason), t)).toMatch(expected);
  });
});

import { createI18n } from '../i18n/createI18n';
import type { Language } from '../records/settings';
import { describeImportError, describeImportRounding } from './describeImport';
import type { ImportErrorReason } from './importErrors';
import { planDeviceImport } from './planDeviceImport';

const { t } = createI18n('en');

const VALID_CELLS = {
  vendor: 'Acme',
  model: 'SX-2200',
  depth: '760',
  front_protrusion: '22',
  rear_protrusion: '30',
};

/** Returns the messages for a file with one valid row, changed by `overrides`. */
function listErrorMessages(overrides: Record<string, string>, language: Language = 'en'): string[] {
  const cells = { ...VALID_CELLS, ...overrides };
  const text = `${Object.keys(cells).join('\t')}\n${Object.values(cells).join('\t')}\n`;
  return planDeviceImport(text, []).errors.map(error =>
    describeImportError(error, createI18n(language).t),
  );
}

test.each<[Record<string, string>, string]>([
  [{ vendor: '' }, 'Vendor is required'],
  [{ front_protrusion: '' }, 'Front protrusion is required'],
  [{ depth: '700-750' }, 'Device depth must be one number, such as 75 or 75.5 (found “700-750”)'],
  [{ depth: '29.5 in' }, 'Device depth must be in millimetres (found “29.5 in”)'],
  [{ depth: '1.070' }, 'Device depth is unclear: the dot could mark decimals or thousands'],
  [{ depth: '0' }, 'Device depth must be 1 mm or more (found “0”)'],
  [{ depth: '1500.01' }, 'Device depth must be 1500 mm or less (found “1500.01”)'],
  [{ depth: '{{message}}' }, '(found “{{message}}”)'],
  [{ rear_protrusion: '-5' }, 'Rear protrusion cannot be negative (found “-5”)'],
  [
    { model: '棚'.repeat(81) },
    `Model must be 80 characters or fewer (found “${'棚'.repeat(40)}…”)`,
  ],
  [{ notes: 'n'.repeat(2001) }, 'Notes must be 2000 characters or fewer'],
  [{ reversed: 'x' }, 'Mounted from the rear must be “yes” or “no” (found “x”)'],
  [
    { mounting: 'shelf' },
    'Mounting must be “both rails”, “rail kit” or “single rail” (found “shelf”)',
  ],
  [{ mounting: 'Rear rail only' }, 'Mounting “Rear rail only” does not match the reversed column'],
  [
    { mounting: 'both rails', kit_depth: '845' },
    'Kit depth is “845”, but the mounting is not a rail kit',
  ],
  [{ kit_depth: '845' }, 'Min spacing is required'],
  [{ mounting: 'rail kit', min_spacing: '610' }, 'Max spacing is required'],
  [{ min_spacing: '915', max_spacing: '610' }, 'Max spacing must be 915 mm or more (min spacing)'],
  [
    { cables: 'power 50+45 | usb 5+5' },
    'with the kinds power, fiber, dac, aoc or lan (found “usb 5+5”)',
  ],
  [{ cables: 'power 50+450' }, 'Bend radius must be 300 mm or less (found “450”)'],
  [{ cables: 'power -50+45' }, 'Connector length cannot be negative (found “-50”)'],
  [{ cables: 'lan 50+30|'.repeat(21) }, 'A device holds 20 cables at most (found 21)'],
  [{ cables: 'dac 40+30 rear', reversed: 'yes' }, 'The side in “dac 40+30 rear” is unclear'],
])('names the column and cause of invalid cells, case %#', (overrides, expected) => {
  expect(listErrorMessages(overrides)).toEqual([expect.stringContaining(expected)]);
});

test.each<[ImportErrorReason, string]>([
  [
    { code: 'tooManyCells', cellCount: 7, headerCount: 6 },
    'More cells than the header (7 instead of 6)',
  ],
  [
    { code: 'tooFewCells', cellCount: 5, headerCount: 6 },
    'Fewer cells than the header (5 instead of 6)',
  ],
  [{ code: 'duplicateRow', otherLineNumber: 4 }, 'Repeats line 4'],
  [{ code: 'repeatedName', otherLineNumber: 4 }, 'Line 4 has the same vendor and model'],
  [
    { code: 'ambiguousName', deviceCount: 2 },
    '2 devices in the library have this vendor and model',
  ],
])('describes %j', (reason, expected) => {
  expect(describeImportError({ lineNumber: 9, reason }, t)).toContain(expected);
});

test('describes an error in Japanese', () => {
  expect(listErrorMessages({ depth: '1600' }, 'ja')).toEqual([
    '機器奥行は 1500 mm 以下にしてください（入力値「1600」）',
  ]);
});

test('describes a rounding with both values', () => {
  const field = { name: 'deviceDepthMm', value: '715,51' } as const;

  expect(describeImportRounding({ lineNumber: 2, field, valueMm: 715.6 }, t)).toBe(
    'Device depth “715,51” was rounded to 715.6 mm',
  );
});

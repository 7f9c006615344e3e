import type { Mounting } from '../fit/schemas';
import type { DeviceCells } from './deviceColumns';
import { parseMountingCells } from './mountingCells';

const BOTH_RAILS: Mounting = { type: 'bothRails' };
const SINGLE_RAIL: Mounting = { type: 'singleRail' };
const RAIL_KIT = {
  type: 'railKit',
  minSpacingMm: 610,
  maxSpacingMm: 915,
  kitDepthMm: 845,
} as const;
const BLANK_KIT_CELLS = { minSpacingMm: '', maxSpacingMm: '', kitDepthMm: '' };

test.each<[string, DeviceCells, Mounting, Mounting]>([
  ['keeps the mounting when its columns are absent', {}, RAIL_KIT, RAIL_KIT],
  [
    'infers a rail kit from kit values without a mounting column',
    { minSpacingMm: '610', maxSpacingMm: '915', kitDepthMm: '845' },
    SINGLE_RAIL,
    RAIL_KIT,
  ],
  [
    'infers a rail kit from kit values beside a blank mounting cell',
    { mounting: '', minSpacingMm: '610', maxSpacingMm: '915', kitDepthMm: '845' },
    BOTH_RAILS,
    RAIL_KIT,
  ],
  [
    'keeps the kit values whose columns are absent',
    { maxSpacingMm: '880' },
    RAIL_KIT,
    { ...RAIL_KIT, maxSpacingMm: 880 },
  ],
  ['keeps the kit when the row only names the type', { mounting: 'railKit' }, RAIL_KIT, RAIL_KIT],
  [
    'clears the kit depth when its cell is blank',
    { kitDepthMm: '' },
    RAIL_KIT,
    { ...RAIL_KIT, kitDepthMm: undefined },
  ],
  [
    'replaces a kit with the type that the row names',
    { mounting: 'Single_Rail' },
    RAIL_KIT,
    SINGLE_RAIL,
  ],
  ['reads a blank mounting cell as both rails', { mounting: '' }, SINGLE_RAIL, BOTH_RAILS],
  ['keeps a single rail beside blank kit cells', BLANK_KIT_CELLS, SINGLE_RAIL, SINGLE_RAIL],
  ['reads the label for the front rail only', { mounting: '前のみ固定' }, BOTH_RAILS, SINGLE_RAIL],
])('%s', (_description, cells, current, expected) => {
  expect(parseMountingCells(cells, current, false, [])).toEqual(expected);
});

test('rejects blank spacing cells for a device that keeps its rail kit', () => {
  expect(() => parseMountingCells(BLANK_KIT_CELLS, RAIL_KIT, false, [])).toThrow('invalidField');
});

import Papa from 'papaparse';

import { buildCable, buildCheckInput, buildSavedCheck } from '../../../test/builders';
import { createI18n } from '../i18n/createI18n';
import { formatCheckCsv } from './formatCheckCsv';

const { t } = createI18n('en');

const OVERRUN_CHECK = buildSavedCheck({
  createdAt: new Date(2027, 0, 9, 14, 20).toISOString(),
  input: buildCheckInput({
    deviceName: 'Acme SX-2200',
    deviceDepthMm: 875.5,
    cables: [buildCable()],
    mounting: { type: 'railKit', minSpacingMm: 610, maxSpacingMm: 740 },
  }),
});

function parseFirstRow(text: string): unknown {
  return Papa.parse(text, { header: true, delimiter: ',' }).data[0];
}

test('writes the verdicts, clearances and inputs of a check', () => {
  expect(parseFirstRow(formatCheckCsv([OVERRUN_CHECK], t))).toEqual({
    Name: 'Row B U12',
    Date: '2027-01-09 14:20',
    Device: 'Acme SX-2200',
    Verdict: 'NG',
    Reason: 'Power cable is 20.5 mm past the rear limit',
    'Front clearance (mm)': '30',
    'Front verdict': 'OK',
    'Rear clearance (mm)': '-20.5',
    'Rear verdict': 'NG',
    'Rail spacing note': 'Rail kit is 10.0 mm too short',
    'Not checked': 'Kit depth not checked',
    'Usable depth (mm)': '1000',
    'Front rail (mm)': '50',
    'Rear rail (mm)': '800',
    'Safety margin (mm)': '0',
    'Device depth (mm)': '875.5',
    'Front protrusion (mm)': '20',
    'Rear protrusion (mm)': '30',
    Mounting: 'Rail kit',
    'Min spacing (mm)': '610',
    'Max spacing (mm)': '740',
    'Kit depth (mm)': '',
    'Mounted from the rear': 'No',
    Cables: 'Power 50+45 Rear',
  });
});

test('writes headers and values in Japanese', () => {
  expect(parseFirstRow(formatCheckCsv([OVERRUN_CHECK], createI18n('ja').t))).toMatchObject({
    理由: '電源ケーブルが背面側に 20.5 mm はみ出します',
    '背面クリアランス（mm）': '-20.5',
  });
});

test('writes the rack side of the cables of a reversed device', () => {
  const input = buildCheckInput({ isReversed: true, cables: [buildCable()] });

  expect(formatCheckCsv([buildSavedCheck({ input })], t)).toContain(',Yes,Power 50+45 Front\r\n');
});

test('writes a name that looks like a formula as text', () => {
  expect(formatCheckCsv([buildSavedCheck({ name: '=SUM(A1)' })], t)).toContain(`\r\n"'=SUM(A1)",`);
});

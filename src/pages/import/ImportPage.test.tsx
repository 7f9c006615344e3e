import { screen, waitFor } from '@testing-library/react-native';

import { buildDevice } from '../../../test/builders';
import { getButton, listRowSummaries, openTab, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const CSV_TEXT = `vendor,model,depth_mm,front_protrusion_mm,rear_protrusion_mm
Acme,SX-2200,770,22,30
Kestrel,Leaf,460.01,0,25
Norden,JBOD,86 cm,30,35
`;

let context;

beforeEach(async () => {
  context = await renderApp({ devices: [buildDevice()] });
  openTab('Library');
  pressButton('More actions');
  pressButton('Import a spreadsheet');
});

const createPickResult = text => ({ status: 'picked', fileName: 'devices.csv', text });
const listStoredDevices = async () => (await context.repository.listDevices()).records;

function chooseFile(pickResult) {
  context.services.pickTextFile.mockResolvedValue(pickResult);
  pressButton('Choose a file');
}

describe('the review', () => {
  beforeEach(async () => {
    chooseFile(createPickResult(CSV_TEXT));
    await screen.findByText('Review import');
  });

  test.each(['1 New', '1 Updated', '1 Rejected', '1 Rounded'])('counts "%s"', name => {
    expect(screen.getByRole('tab', { name })).toBeVisible();
  });

  test('names the line and the cause of a rejection', () => {
    expect(screen.getByText('Line 4')).toBeVisible();
    expect(screen.getByText('Device depth must be in millimetres (found “86 cm”)')).toBeVisible();
  });

  test('writes nothing before the confirmation', async () => {
    expect(await listStoredDevices()).toEqual([buildDevice()]);
  });

  test('imports the accepted rows on confirmation', async () => {
    pressButton('Import 2 devices');

    await waitFor(() =>
      expect(listRowSummaries(/ – [\d.]+ mm/)).toEqual([
        'Acme SX-2200 – 770 mm',
        'Kestrel Leaf – 460.1 mm',
      ]),
    );
  });

  test('changes nothing when the write fails half way', async () => {
    context.database.run(
      "CREATE TRIGGER reject_update BEFORE INSERT ON devices WHEN NEW.model = 'SX-2200' BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );

    pressButton('Import 2 devices');

    await screen.findByText('Could not save – try again');
    expect(await listStoredDevices()).toEqual([buildDevice()]);
  });
});

test.each([
  ['an empty', createPickResult(''), /This file is empty/],
  ['a foreign', createPickResult('name,price\nTea,3\n'), /not a device list/],
  ['a Shift_JIS', createPickResult('\uFFFD\uFFFD,model\n'), /CSV UTF-8” and try again/],
  ['an oversized', { status: 'tooLarge' }, /larger than the 20 MB limit/],
])('explains %s file', async (_, pickResult, expectedMessage) => {
  chooseFile(pickResult);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('stays silent when the picker is canceled', async () => {
  chooseFile({ status: 'canceled' });

  await waitFor(() => expect(getButton('Choose a file')).not.toBeBusy());
  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows progress before the file is read', async () => {
  chooseFile(createPickResult(CSV_TEXT));

  expect(getButton('Choose a file')).toBeBusy();
  expect(context.services.pickTextFile).not.toHaveBeenCalled();
  await screen.findByText('Review import');
});

test('shares a template that has only the header row', async () => {
  pressButton('Get template');

  await waitFor(() => expect(context.services.shareFile).toHaveBeenCalled());
  expect(context.services.shareFile.mock.lastCall[0].content.trim()).toMatch(
    /^[^\n]*vendor,model,depth_mm[^\n]*$/,
  );
});

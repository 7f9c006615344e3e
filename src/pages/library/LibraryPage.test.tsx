import { screen, waitFor } from '@testing-library/react-native';

import { buildCable, buildCheckInput, buildDevice } from '../../../test/builders';
import {
  fillFields,
  getButton,
  getField,
  listRowSummaries,
  openTab,
  pressButton,
  requestRowDeletion,
  toggleCheckbox,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const DEVICES = [
  buildDevice({ id: 'storage', vendor: 'Norden', model: 'JBOD 60', depthMm: 940 }),
  buildDevice({ id: 'server', cables: [buildCable()] }),
];
const SERVER_ROW = 'Acme SX-2200 – 760 mm, OK';
const STORAGE_ROW = 'Norden JBOD 60 – 940 mm, NG';
const listRows = () => listRowSummaries(/ – \d+ mm/);

let context;

beforeEach(async () => {
  context = await renderApp({ devices: DEVICES, input: buildCheckInput() });
});

describe('the list', () => {
  beforeEach(() => openTab('Library'));

  test('shows each verdict in the current rack, sorted by vendor', () => {
    expect(listRows()).toEqual([SERVER_ROW, STORAGE_ROW]);
  });

  test('follows a change of the rack', () => {
    openTab('Checker');
    fillFields({ 'Usable depth': '900' });

    openTab('Library');

    expect(getButton(/^Acme SX-2200 – 760 mm,.* NG/s)).toBeVisible();
  });

  test('hides the other verdicts under "OK only"', () => {
    toggleCheckbox('OK only');

    expect(listRows()).toEqual([SERVER_ROW]);
  });

  test('ignores "OK only" once the rack is invalid', () => {
    toggleCheckbox('OK only');
    openTab('Checker');
    fillFields({ 'Usable depth': '' });

    openTab('Library');

    expect(listRows()).toHaveLength(2);
  });

  test('is filtered by part of a model', () => {
    fillFields({ 'Search vendor or model': 'ｊｂｏｄ' });

    expect(listRows()).toEqual([STORAGE_ROW]);
  });

  test('says "No matches" for an unrelated query', () => {
    fillFields({ 'Search vendor or model': 'zzzz' });

    expect(screen.getByText('No matches')).toBeVisible();
  });

  test('offers similar names for a misspelling', async () => {
    fillFields({ 'Search vendor or model': 'nordn' });

    await screen.findByText('Similar names');
    expect(listRows()).toEqual([STORAGE_ROW]);
  });

  test('loses a device whose deletion is confirmed', async () => {
    requestRowDeletion(/SX-2200/);

    pressButton('Delete');

    await waitFor(() => expect(listRows()).toEqual([STORAGE_ROW]));
  });

  test('keeps a device whose deletion is canceled', async () => {
    requestRowDeletion(/SX-2200/);

    pressButton('Cancel');

    expect((await context.repository.listDevices()).records).toHaveLength(2);
  });

  test('keeps a device whose deletion fails', async () => {
    context.setReadOnly(true);
    requestRowDeletion(/SX-2200/);

    pressButton('Delete');

    await screen.findByText('Could not save – try again');
    expect(getButton(/SX-2200/)).toBeVisible();
  });

  test('is shared as CSV', async () => {
    pressButton('More actions');

    pressButton('Export as CSV');

    await waitFor(() =>
      expect(context.services.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({
          mimeType: 'text/csv',
          content: expect.stringContaining('Norden,JBOD 60,940'),
        }),
      ),
    );
  });

  test('reports a CSV export that fails', async () => {
    context.services.shareFile.mockRejectedValue(new Error('disk full'));
    pressButton('More actions');

    pressButton('Export as CSV');

    expect(await screen.findByText('Could not share the file – try again')).toBeVisible();
  });
});

describe('picker mode', () => {
  beforeEach(() => pressButton('Pick from library'));

  test('checks the tapped device in the current rack', () => {
    pressButton(/SX-2200/);

    expect(
      screen.getByLabelText('Rear clearance: 95.0 mm, OK. Power cable takes 95 mm'),
    ).toBeVisible();
  });

  test('restores the typed device on Undo', () => {
    pressButton(/SX-2200/);

    pressButton('Undo');

    expect(getField('Device depth')).toHaveDisplayValue('800');
  });

  test('drops the device name once a dimension is edited', () => {
    pressButton(/SX-2200/);
    expect(screen.getByText('From the library: Acme SX-2200')).toBeVisible();

    fillFields({ 'Rear protrusion': '31' });

    expect(screen.queryByText(/^From the library/)).toBeNull();
  });

  test('leaves the Checker unchanged on Cancel', () => {
    pressButton('Cancel');

    expect(getField('Device depth')).toHaveDisplayValue('800');
  });

  test('ends when the user changes tab', () => {
    openTab('Saved');

    openTab('Library');

    expect(screen.queryByText('Pick a device')).toBeNull();
  });

  test('continues when the Library tab is tapped again', () => {
    openTab('Library');

    expect(screen.getByText('Pick a device')).toBeVisible();
  });

  test('continues after a device is added', async () => {
    pressButton('Add device');
    fillFields({
      Vendor: 'Kestrel',
      Model: 'Leaf',
      'Device depth': '460',
      'Front protrusion': '0',
      'Rear protrusion': '25',
    });

    pressButton('Save');

    expect(await screen.findByText('Pick a device')).toBeVisible();
  });

  test('offers to reload a picked device that was edited afterwards', async () => {
    pressButton(/SX-2200/);
    openTab('Library');
    pressButton(/SX-2200/);
    fillFields({ 'Device depth': '960' });
    pressButton('Save');
    await screen.findByRole('button', { name: /960 mm/ });
    openTab('Checker');

    pressButton('Reload');

    expect(getField('Device depth')).toHaveDisplayValue('960');
  });
});

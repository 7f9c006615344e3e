import { screen } from '@testing-library/react-native';

import { buildCable, buildCheckInput, buildDevice } from '../../../test/builders';
import {
  fillFields,
  getButton,
  getField,
  listRowSummaries,
  openTab,
  pressButton,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { UNUSUAL_NAMES } from '../../../test/unusualNames';

const NEW_DEVICE_TEXT = {
  Vendor: 'Kestrel',
  Model: 'Leaf',
  'Device depth': '460',
  'Front protrusion': '0',
  'Rear protrusion': '25',
};

let context;

beforeEach(async () => {
  context = await renderApp({
    devices: [buildDevice()],
    input: buildCheckInput({ cables: [buildCable()] }),
  });
});

async function saveAndListDevices() {
  pressButton('Save');
  await screen.findByLabelText('Search vendor or model');
  return (await context.repository.listDevices()).records;
}

describe('adding', () => {
  beforeEach(() => {
    openTab('Library');
    pressButton('Add device');
    fillFields(NEW_DEVICE_TEXT);
  });

  test.each([
    ['Vendor', '  '],
    ['Model', 'x'.repeat(81)],
    ['Device depth', '1501'],
    ['Notes', 'x'.repeat(2001)],
  ])('disables Save while %s is invalid', (label, text) => {
    fillFields({ [label]: text });

    expect(getButton('Save')).toBeDisabled();
  });

  test('writes one device on a double tap', async () => {
    pressButton('Save');

    expect(await saveAndListDevices()).toHaveLength(2);
  });

  test('can be repeated after a failed write', async () => {
    context.setReadOnly(true);
    pressButton('Save');
    await screen.findByText('Could not save – try again');
    context.setReadOnly(false);

    expect(await saveAndListDevices()).toMatchObject([
      { model: 'SX-2200' },
      { model: 'Leaf', depthMm: 460 },
    ]);
  });

  test.each(UNUSUAL_NAMES)('lists and finds the model %s as typed', async model => {
    fillFields({ Model: model });
    await saveAndListDevices();

    fillFields({ 'Search vendor or model': model });

    expect(listRowSummaries(/ – \d+ mm/)).toEqual([`Kestrel ${model} – 460 mm, Caution`]);
  });

  test('warns about a repeated name without blocking it', () => {
    fillFields({ Vendor: 'ACME', Model: 'sx-2200 ' });

    expect(screen.getByText(/already has this vendor and model/)).toBeVisible();
    expect(getButton('Save')).toBeEnabled();
  });

  test('keeps the form when the discard prompt is declined', () => {
    pressButton('Back');

    pressButton('Keep editing');

    expect(getField('Device depth')).toHaveDisplayValue('460');
  });

  test('leaves without saving when the discard prompt is accepted', () => {
    pressButton('Back');

    pressButton('Discard');

    expect(listRowSummaries(/ – \d+ mm/)).toEqual(['Acme SX-2200 – 760 mm, OK']);
  });
});

describe('editing', () => {
  beforeEach(() => {
    openTab('Library');
    pressButton(/^Acme SX-2200/);
  });

  test('updates the stored device', async () => {
    fillFields({ 'Device depth': '770,5' });

    expect(await saveAndListDevices()).toMatchObject([{ id: 'device-1', depthMm: 770.5 }]);
  });

  test('does not advance updatedAt without a change', async () => {
    expect(await saveAndListDevices()).toEqual([buildDevice()]);
  });

  test('leaves without a prompt when nothing changed', () => {
    pressButton('Back');

    expect(getField('Search vendor or model')).toBeVisible();
  });

  test('saves a duplicate beside the original', async () => {
    pressButton('Duplicate');
    fillFields({ Model: 'SX-2300' });

    expect(await saveAndListDevices()).toMatchObject([
      { model: 'SX-2200' },
      { model: 'SX-2300', depthMm: 760 },
    ]);
  });

  test('deletes a modified device without a discard prompt', async () => {
    fillFields({ Model: 'Changed' });
    pressButton('Delete device');

    pressButton('Delete');

    expect(await screen.findByText('No devices yet – tap + to add')).toBeVisible();
  });

  test('opens the device in the Checker', async () => {
    pressButton('Use in Checker');

    expect(await screen.findByText('From the library: Acme SX-2200')).toBeVisible();
  });
});

test('"Add to library" saves the device typed in the Checker', async () => {
  pressButton('Add to library');
  fillFields({ Vendor: 'Norden', Model: 'JBOD' });

  expect((await saveAndListDevices())[1]).toMatchObject({
    model: 'JBOD',
    depthMm: 800,
    cables: [buildCable()],
  });
});

test('an added device is not hidden by an earlier search', async () => {
  openTab('Library');
  fillFields({ 'Search vendor or model': 'zzzz' });
  pressButton('Add device');
  fillFields(NEW_DEVICE_TEXT);

  pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Kestrel Leaf/ })).toBeVisible();
});

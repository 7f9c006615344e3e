import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildCheckInput, buildDevice } from '../../../test/builders';
import {
  getField,
  listRowSummaries,
  openTab,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const INPUT = buildCheckInput({ frontRailMm: 120, rearRailMm: 820, marginMm: 10 });
const DEVICES = [
  buildDevice({
    id: 'switch',
    model: 'Leaf',
    depthMm: 400,
    frontProtrusionMm: 80,
    mounting: { type: 'singleRail' },
  }),
  buildDevice({ id: 'storage', model: 'Storage', depthMm: 845 }),
];

async function startSelection(options) {
  await renderApp({ devices: DEVICES, input: INPUT, ...options });
  openTab('Library');
  pressButton('Check together');
}

async function compareAllDevices(options) {
  await startSelection(options);
  pressButton('Select all');
  pressButton('Check together');
}

test('lists only the selected devices', async () => {
  await startSelection();
  toggleCheckbox(/Leaf/);

  pressButton('Check together');

  expect(listRowSummaries(/^Acme/)).toEqual(['Acme Leaf, OK']);
});

test('moves the rails to where every device is OK', async () => {
  await compareAllDevices();

  pressButton('Move to 115');

  expect(screen.getByText('2 of 2 devices OK D 1000, F 115, R 820')).toBeVisible();
});

test('charts the rear rail on request', async () => {
  await compareAllDevices();

  selectOption('Rear rail');

  expect(screen.getByRole('img', { name: 'Leaf: OK from 121 mm to 1000 mm' })).toBeVisible();
});

test('opens a tapped device in the Checker', async () => {
  await compareAllDevices();

  pressButton(/^Acme Storage,.* Caution/s);

  expect(getField('Device depth')).toHaveDisplayValue('845');
});

test('opens the mounting of a device that is only too short', async () => {
  await compareAllDevices({ devices: [buildDevice({ depthMm: 400 })] });

  pressButton('Mounting');

  expect(screen.getByRole('radio', { name: 'Both rails' })).toBeChecked();
});

test('leads to the Checker when no rack is entered', async () => {
  await compareAllDevices({ input: undefined });

  pressButton('Go to the Checker');

  expect(screen.getByText('Enter rack and device dimensions')).toBeVisible();
});

test('previews one image of the comparison', async () => {
  await compareAllDevices({ hasFonts: true });

  pressButton('Export image');

  expect(await screen.findByRole('img', { name: /^Preview/ })).toBeVisible();
});

test.each([
  [50, '50 selected'],
  [51, 'You can check up to 50 devices together'],
])('selecting %d devices shows "%s"', async (deviceCount, expectedText) => {
  await startSelection({
    devices: Array.from({ length: deviceCount }, (_, index) =>
      buildDevice({ id: `device-${index}` }),
    ),
  });

  pressButton('Select all');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("Android's back button ends the selection", async () => {
  const platformReplacement = jest.replaceProperty(Platform, 'OS', 'android');
  const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await startSelection();
  const [, handleBackPress] = listenerSpy.mock.lastCall;
  platformReplacement.restore();

  act(() => void handleBackPress());

  expect(screen.queryByText('0 selected')).toBeNull();
});

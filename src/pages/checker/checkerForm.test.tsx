import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildCable, buildCheckInput } from '../../../test/builders';
import {
  fillFields,
  getButton,
  getField,
  getVerdict,
  pressButton,
  selectOption,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const RAIL_KIT = { type: 'railKit', minSpacingMm: 600, maxSpacingMm: 900 };
const renderChecker = overrides => renderApp({ input: buildCheckInput(overrides) });

describe('length fields', () => {
  test('keep the text as typed', async () => {
    await renderChecker();

    fillFields({ 'Usable depth': '１，０７０ mm' });

    expect(getField('Usable depth')).toHaveDisplayValue('１，０７０ mm');
  });

  test('hide the verdict for an invalid value', async () => {
    await renderChecker();

    fillFields({ 'Device depth': '80 cm' });

    expect(getButton('Fix the device depth to see the verdict')).toBeVisible();
    expect(getVerdict()).toBeUndefined();
  });

  test.each(['Save', 'Export image'])('disable %s without a verdict', async name => {
    await renderChecker();

    fillFields({ 'Device depth': '' });

    expect(getButton(name)).toBeDisabled();
  });

  test('show no error for a blank value', async () => {
    await renderChecker();

    fillFields({ 'Device depth': '' });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('defer an error that more typing could fix until blur', async () => {
    await renderChecker();
    fireEvent(getField('Usable depth'), 'focus');
    fillFields({ 'Usable depth': '1' });
    expect(screen.queryByRole('alert')).toBeNull();

    fireEvent(getField('Usable depth'), 'blur');

    expect(screen.getByText('Usable depth must be 100 mm or more')).toBeVisible();
  });

  test('show an error that more typing cannot fix at once', async () => {
    await renderChecker();
    fireEvent(getField('Rear rail'), 'focus');

    fillFields({ 'Rear rail': '1180' });

    expect(screen.getByText('Rear rail must be 1000 mm or less (usable depth)')).toBeVisible();
  });
});

test('a margin preset plays a haptic tick', async () => {
  const { services } = await renderChecker();

  selectOption('20 mm');

  expect(services.playHapticTick).toHaveBeenCalledTimes(1);
});

test('a change of verdict is announced', async () => {
  await renderChecker();

  fillFields({ 'Front rail': '10' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Verdict: NG');
});

describe('cable rows', () => {
  test('take both lengths from a preset', async () => {
    await renderChecker();
    pressButton('Add cable');

    pressButton('C19 60 + 50');

    expect(
      screen.getByLabelText('Rear clearance: 40.0 mm, OK. Power cable takes 110 mm'),
    ).toBeVisible();
  });

  test('move a cable to the other side', async () => {
    await renderChecker({ cables: [buildCable({ kind: 'dac' })] });

    pressButton('Rack side: Front');

    expect(
      screen.getByLabelText('Rear clearance: 55.0 mm, OK. DAC cable takes 95 mm'),
    ).toBeVisible();
  });

  test('keep the second row when the first is removed', async () => {
    await renderChecker({
      cables: [buildCable(), buildCable({ id: 'cable-2', bendRadiusMm: 77 })],
    });

    pressButton('Remove cable 1');

    expect(getField('Bend radius')).toHaveDisplayValue('77');
  });

  test('lose only one row to a double tap', async () => {
    await renderChecker({ cables: [buildCable(), buildCable({ id: 'cable-2' })] });

    pressButton('Remove cable 1');
    pressButton('Remove cable 1');

    expect(screen.getAllByLabelText('Bend radius')).toHaveLength(1);
  });

  test('restore a removed row on Undo', async () => {
    await renderChecker({ cables: [buildCable()] });
    pressButton('Remove cable 1');

    pressButton('Undo');

    expect(getField('Bend radius')).toHaveDisplayValue('45');
  });

  test('stop at 20', async () => {
    await renderChecker({
      cables: Array.from({ length: 19 }, (_, index) => buildCable({ id: `cable-${index}` })),
    });

    pressButton('Add cable');

    expect(screen.queryByRole('button', { name: 'Add cable' })).toBeNull();
  });
});

describe('mounting', () => {
  test('keeps a typed kit length after collapsing and expanding', async () => {
    await renderChecker({ mounting: RAIL_KIT });
    pressButton(/^Mounting:/);
    fillFields({ 'Max spacing': '700' });

    pressButton(/^Mounting:/);
    pressButton(/^Mounting:/);

    expect(getField('Max spacing')).toHaveDisplayValue('700');
  });

  test('cannot be collapsed over an error', async () => {
    await renderChecker({ mounting: RAIL_KIT });
    pressButton(/^Mounting:/);
    fillFields({ 'Max spacing': '500' });

    pressButton(/^Mounting:/);

    expect(screen.getByText('Max spacing must be 600 mm or more (min spacing)')).toBeVisible();
  });

  test('puts the power cable at the front when the device is reversed', async () => {
    await renderChecker({ cables: [buildCable()] });
    pressButton(/^Mounting:/);

    fireEvent(screen.getByRole('switch', { name: 'Mounted from the rear' }), 'valueChange', true);

    expect(getButton('Rack side: Front')).toBeVisible();
  });

  test('labels the protrusions of a reversed device by its own ends', async () => {
    await renderChecker({ isReversed: true });

    expect(getField('Face protrusion')).toHaveDisplayValue('20');
  });

  test('opens the guide for the current orientation', async () => {
    await renderChecker({ isReversed: true });

    pressButton('How to measure');

    expect(screen.getByRole('radio', { name: 'From the rear' })).toBeChecked();
  });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCheckInput, buildDevice } from '../../../test/builders';
import {
  fillFields,
  getButton,
  getField,
  getNativeSlider,
  getVerdict,
  moveSlider,
  openTab,
  pressButton,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const renderChecker = overrides => renderApp({ input: buildCheckInput(overrides) });
const getFrontSlider = () => getNativeSlider('Front rail');

describe('sliders', () => {
  test('update the verdict', async () => {
    await renderChecker();

    moveSlider('Front rail', 171);

    expect(getVerdict()).toBe('NG');
  });

  test.each([
    ['Front rail', 950, '799'],
    ['Rear rail', 0, '51'],
    ['Front rail', 60.00000381, '60'],
  ])('%s turns the reported value %d into %s', async (rail, value, expected) => {
    await renderChecker();

    moveSlider(rail, value);

    expect(getField(rail)).toHaveDisplayValue(expected);
  });

  test('leave a typed fraction in the other rail', async () => {
    await renderChecker({ frontRailMm: 50.5 });

    moveSlider('Rear rail', 790);

    expect(getField('Front rail')).toHaveDisplayValue('50.5');
  });

  test('freeze the native value until the drag completes', async () => {
    await renderChecker();
    fireEvent(getFrontSlider(), 'slidingStart', 50);
    moveSlider('Front rail', 90);
    expect(getFrontSlider()).toHaveProp('value', 50);

    fireEvent(getFrontSlider(), 'slidingComplete', 90);

    expect(getFrontSlider()).toHaveProp('value', 90);
  });

  test('move by 1 mm for a screen reader', async () => {
    await renderChecker();

    fireEvent(screen.getByLabelText('Front rail position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getField('Front rail')).toHaveDisplayValue('51');
  });

  test('never take an invalid depth as their range', async () => {
    await renderChecker();

    fillFields({ 'Usable depth': '99999999' });

    expect(getFrontSlider().props).toMatchObject({ disabled: true, maximumValue: 1 });
  });

  test('do not render an unrelated field', async () => {
    await renderChecker();
    const previousProps = getField('Usable depth').props;

    moveSlider('Front rail', 60);

    expect(getField('Usable depth').props).toBe(previousProps);
  });

  test('do not render the library', async () => {
    await renderApp({ input: buildCheckInput(), devices: [buildDevice()] });
    openTab('Library');
    openTab('Checker');
    const getRowProps = () =>
      screen.getByLabelText(/SX-2200/, { includeHiddenElements: true }).props;
    const previousProps = getRowProps();

    moveSlider('Front rail', 10);

    expect(getRowProps()).toBe(previousProps);
  });
});

describe('step buttons', () => {
  test('move a rail by 1 mm', async () => {
    await renderChecker();

    pressButton('Rear rail minus 1 mm');

    expect(getField('Rear rail')).toHaveDisplayValue('799');
  });

  test('repeat while held', async () => {
    await renderChecker({ frontRailMm: 3 });

    fireEvent(getButton('Front rail minus 1 mm'), 'longPress');

    await waitFor(() => expect(getField('Front rail')).toHaveDisplayValue('0'));
  });
});

describe('rail suggestion', () => {
  test.each([
    ['Stays OK with the front rail anywhere from 20 mm to 170 mm.', {}],
    ['OK only with the front rail at exactly 20 mm.', { rackDepthMm: 850, frontRailMm: 20 }],
    [
      'Stays OK with the rear rail anywhere from 830 mm to 850 mm.',
      { isReversed: true, rearRailMm: 840 },
    ],
    [
      'Fits with the front rail at 170 mm and the rear at 970 mm.',
      { frontRailMm: 200, rearRailMm: 1000 },
    ],
    [
      'No rail position is OK. This needs a usable depth of at least 1040 mm.',
      { deviceDepthMm: 990 },
    ],
  ])('says "%s"', async (expectedText, overrides) => {
    await renderChecker(overrides);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('moves the rail in one tap', async () => {
    await renderChecker({ frontRailMm: 5 });

    pressButton('Move rail');

    expect(getField('Front rail')).toHaveDisplayValue('20');
  });

  test('restores the rail on Undo', async () => {
    await renderChecker({ frontRailMm: 5 });
    pressButton('Move rail');

    pressButton('Undo');

    expect(getField('Front rail')).toHaveDisplayValue('5');
  });

  test('withdraws Undo after a later edit', async () => {
    await renderChecker({ frontRailMm: 5 });
    pressButton('Move rail');
    await act(async () => jest.advanceTimersByTime(1000));

    fillFields({ 'Device depth': '990' });

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('opens Mounting for a device that is only too short', async () => {
    await renderChecker({ deviceDepthMm: 400 });

    pressButton('Mounting');

    expect(screen.getByRole('radio', { name: 'Rail kit' })).toBeVisible();
  });
});

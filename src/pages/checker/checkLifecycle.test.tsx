import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildCheckInput } from '../../../test/builders';
import { fillFields, getButton, getField, pressButton } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';

describe('draft', () => {
  test('survives a restart', async () => {
    const context = await renderApp();
    fillFields({ 'Usable depth': '1,07' });
    await waitFor(async () => expect(await context.repository.getDraft()).not.toBeNull());

    await restartApp(context);

    expect(getField('Usable depth')).toHaveDisplayValue('1,07');
  });

  test('is written without delay when the app enters the background', async () => {
    AppState.addEventListener.mockClear();
    const { driver } = await renderApp();
    const batchSpy = jest.spyOn(driver, 'executeBatch');
    fillFields({ 'Usable depth': '900' });

    await act(async () => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
      expect(batchSpy).toHaveBeenCalledTimes(1);
    });
  });

  test('keeps the form when its write fails', async () => {
    const { setReadOnly } = await renderApp();
    setReadOnly(true);

    fillFields({ 'Usable depth': '900' });

    await screen.findByText('Could not keep these figures for the next launch');
    expect(getField('Usable depth')).toHaveDisplayValue('900');
  });
});

describe('New check', () => {
  test.each([
    ['Same device, next rack', '', '800'],
    ['Same rack, next device', '1000', ''],
    ['Start empty', '', ''],
  ])('"%s" leaves D %j and L %j', async (optionName, expectedRackDepth, expectedDeviceDepth) => {
    await renderApp({ input: buildCheckInput() });
    pressButton('New check');

    pressButton(optionName);

    expect(getField('Usable depth')).toHaveDisplayValue(expectedRackDepth);
    expect(getField('Device depth')).toHaveDisplayValue(expectedDeviceDepth);
  });

  describe('after starting empty', () => {
    beforeEach(async () => {
      await renderApp({ input: buildCheckInput({ marginMm: 0 }) });
      pressButton('New check');
      pressButton('Start empty');
    });

    test('takes the default margin', () => {
      expect(screen.getByRole('radio', { name: '10 mm' })).toBeChecked();
    });

    test('removes the sliders', () => {
      expect(screen.queryByLabelText('Front rail position')).toBeNull();
    });

    test('restores the figures on Undo', () => {
      pressButton('Undo');

      expect(getButton('Verdict: OK. Fits, with no margin set')).toBeVisible();
    });
  });
});

import { Skia } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildCheckInput, buildDevice } from '../test/builders';
import {
  fillFields,
  getButton,
  getField,
  getVerdict,
  listRowSummaries,
  openTab,
  pressButton,
} from '../test/interactions';
import { renderApp } from '../test/renderApp';

/** Replaces the result of every query that reads a record list. */
function interceptListQueries({ driver }, getResult) {
  const { queryRows } = driver;
  return jest
    .spyOn(driver, 'queryRows')
    .mockImplementation(statement =>
      /devices|saved_checks/.test(statement.sql) ? getResult() : queryRows(statement),
    );
}

describe('first launch', () => {
  test.each([
    ['Checker', 'Enter rack and device dimensions'],
    ['Library', 'No devices yet – tap + to add'],
    ['Saved', 'No saved checks'],
  ])('%s shows "%s"', async (tabName, expectedText) => {
    await renderApp();

    openTab(tabName);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('selects the 10 mm margin', async () => {
    await renderApp();

    expect(screen.getByRole('radio', { name: '10 mm' })).toBeChecked();
  });

  test('is in Japanese on a Japanese phone', async () => {
    await renderApp({
      configureContext: ({ services }) => services.getSystemLocale.mockReturnValue('ja-JP'),
    });

    expect(screen.getByText('ラックと機器の寸法を入力してください')).toBeVisible();
  });
});

describe('startup', () => {
  test('deletes the exports of earlier launches', async () => {
    const { services } = await renderApp();

    expect(services.deleteOldExports).toHaveBeenCalledTimes(1);
  });

  test('shows the verdict before the lists have loaded', async () => {
    await renderApp({
      input: buildCheckInput(),
      configureContext: context => interceptListQueries(context, () => new Promise(() => {})),
    });

    expect(getVerdict()).toBe('OK');
  });

  test('recovers the data on Retry after the database failed to open', async () => {
    await renderApp({
      input: buildCheckInput(),
      configureContext: ({ services }) =>
        services.openDatabase.mockRejectedValueOnce(new Error('locked')),
    });
    expect(screen.getByText('Could not open your data')).toBeVisible();

    pressButton('Retry');

    expect(await screen.findByLabelText('Usable depth')).toHaveDisplayValue('1000');
  });

  test('leaves a database with a newer schema unchanged', async () => {
    const { driver } = await renderApp({
      devices: [buildDevice()],
      configureContext: ({ database }) => database.run('PRAGMA user_version = 99'),
    });

    expect(screen.getByText('Update RackGauge to open your data')).toBeVisible();
    expect(
      await driver.queryRows({ sql: 'SELECT id, user_version FROM devices, pragma_user_version' }),
    ).toEqual([{ id: 'device-1', user_version: 99 }]);
  });

  test('loads a list on Retry after its query failed', async () => {
    let querySpy;
    await renderApp({
      devices: [buildDevice()],
      configureContext(context) {
        querySpy = interceptListQueries(context, () => Promise.reject(new Error('I/O error')));
      },
    });
    openTab('Library');
    querySpy.mockRestore();

    pressButton('Retry');

    expect(await screen.findByRole('button', { name: /SX-2200/ })).toBeVisible();
  });
});

describe('an unreadable row', () => {
  let driver;

  beforeEach(async () => {
    ({ driver } = await renderApp({
      devices: [buildDevice({ id: 'invalid', model: 'Broken' }), buildDevice()],
      configureContext: ({ database }) =>
        database.run("UPDATE devices SET cables_json = '{' WHERE id = 'invalid'"),
    }));
    openTab('Library');
  });

  test('is counted in a callout', () => {
    expect(screen.getByRole('alert', { name: /1 entry could not be read/ })).toBeVisible();
  });

  test('does not hide the other rows', () => {
    expect(listRowSummaries(/^Acme/)).toEqual(['Acme SX-2200 – 760 mm']);
  });

  test('stays in the database', async () => {
    expect(await driver.queryRows({ sql: 'SELECT id FROM devices' })).toHaveLength(2);
  });
});

describe('render errors', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test('keep the typed figures for Retry', async () => {
    await renderApp({ input: buildCheckInput() });
    AccessibilityInfo.announceForAccessibility.mockImplementationOnce(() => {
      throw new Error('native failure');
    });
    fillFields({ 'Front rail': '5' });
    expect(screen.getByText('Something went wrong')).toBeVisible();

    pressButton('Retry');

    expect(getField('Front rail')).toHaveDisplayValue('5');
  });

  test('in the diagram leave the verdict on screen', async () => {
    const recorderSpy = jest.spyOn(Skia, 'PictureRecorder').mockImplementation(() => {
      throw new Error('no graphics context');
    });

    await renderApp({ input: buildCheckInput() });
    recorderSpy.mockRestore();

    expect(screen.getByText('The drawing is unavailable')).toBeVisible();
    expect(getButton(/^Verdict: OK/)).toBeVisible();
  });
});

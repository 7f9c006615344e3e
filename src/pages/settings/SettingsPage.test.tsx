import { screen, waitFor } from '@testing-library/react-native';

import { buildCheckInput, buildDevice, buildSavedCheck } from '../../../test/builders';
import { getButton, openTab, pressButton, selectOption } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { formatBackup } from '../../lib/import-export/backup';

const BACKUP_TEXT = formatBackup({
  devices: [buildDevice()],
  checks: [buildSavedCheck()],
  settings: { language: 'en', defaultMarginMm: 20, appearance: 'dark' },
});

async function renderSettings(options) {
  const context = await renderApp(options);
  openTab('Settings');
  return context;
}

async function selectAndWait(name) {
  selectOption(name);
  await screen.findByRole('radio', { name, checked: true });
}

describe('preferences', () => {
  test('the language survives a restart', async () => {
    const context = await renderSettings();
    await selectAndWait('日本語');

    await restartApp(context);

    expect(screen.getByRole('tab', { name: '設定' })).toBeVisible();
  });

  test('the dark appearance applies at once', async () => {
    await renderSettings();

    await selectAndWait('Dark');

    expect(screen.getByText('Appearance')).toHaveStyle({ color: '#EDF2FA' });
  });

  test.each([
    ['applies to an empty form', undefined, '20 mm'],
    ['leaves a filled form alone', buildCheckInput({ marginMm: 5 }), '5 mm'],
  ])('a new default margin %s', async (_, input, expectedMargin) => {
    await renderSettings({ input });
    await selectAndWait('20 mm');

    openTab('Checker');

    expect(screen.getByRole('radio', { name: expectedMargin })).toBeChecked();
  });

  test('a failed write keeps the previous setting', async () => {
    const { services } = await renderSettings();
    services.preferenceStore.setItem.mockRejectedValue(new Error('disk full'));

    selectOption('日本語');

    await screen.findByText('Could not save – try again');
    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  });
});

test('the backup holds the devices, checks and settings', async () => {
  const { services } = await renderSettings({
    devices: [buildDevice()],
    checks: [buildSavedCheck()],
  });

  pressButton('Back up to a file');

  await waitFor(() => expect(services.shareFile).toHaveBeenCalled());
  expect(JSON.parse(services.shareFile.mock.lastCall[0].content)).toMatchObject({
    devices: [{ model: 'SX-2200' }],
    checks: [{ name: 'Row B U12' }],
    settings: { defaultMarginMm: 10 },
  });
});

describe('restore', () => {
  let context;

  beforeEach(async () => {
    context = await renderSettings({ devices: [buildDevice({ id: 'local', model: 'Local' })] });
  });

  function chooseBackup(text) {
    context.services.pickTextFile.mockResolvedValue({
      status: 'picked',
      fileName: 'backup.json',
      text,
    });
    pressButton('Restore from a file');
  }

  async function confirmRestore() {
    chooseBackup(BACKUP_TEXT);
    await screen.findByText('Restore this backup?');
    pressButton('Restore');
  }

  test('adds to the devices on the phone', async () => {
    await confirmRestore();
    await screen.findByText('Backup restored');

    openTab('Library');

    expect(getButton(/^Acme Local/)).toBeVisible();
    expect(getButton(/^Acme SX-2200/)).toBeVisible();
  });

  test('applies the settings of the backup', async () => {
    await confirmRestore();

    expect(await screen.findByRole('radio', { name: '20 mm', checked: true })).toBeVisible();
  });

  test('leaves the settings alone when the records cannot be written', async () => {
    context.setReadOnly(true);

    await confirmRestore();

    await screen.findByText('Could not save – try again');
    expect(await context.repository.getSettings()).toBeNull();
  });

  test('says so when only the settings cannot be written', async () => {
    context.services.preferenceStore.setItem.mockRejectedValue(new Error('disk full'));

    await confirmRestore();

    expect(
      await screen.findByText(/restored, but the settings could not be saved/),
    ).toBeOnTheScreen();
  });

  test.each([
    ['an empty', '', /This file is empty/],
    ['a truncated', BACKUP_TEXT.slice(0, 200), /This backup is incomplete/],
    ['a foreign', '{"name":"other"}', /not a RackGauge backup/],
    ['a newer', JSON.stringify({ ...JSON.parse(BACKUP_TEXT), version: 2 }), /from a newer version/],
  ])('explains %s file', async (_, text, expectedMessage) => {
    chooseBackup(text);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import { buildCable, buildCheckInput, buildDevice, buildSavedCheck } from '../../../test/builders';
import {
  fillFields,
  getButton,
  getField,
  listRowSummaries,
  openTab,
  pressButton,
  requestRowDeletion,
} from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { UNUSUAL_NAMES } from '../../../test/unusualNames';
import { parseCheckerForm } from '../../lib/forms/parseCheckerForm';

const OLDER_CHECK = buildSavedCheck({
  id: 'older',
  name: 'Row A',
  createdAt: '2026-12-01T00:00:00.000Z',
});
const NEWER_CHECK = buildSavedCheck({
  id: 'newer',
  name: 'Row B',
  input: buildCheckInput({
    marginMm: 20,
    isReversed: true,
    mounting: { type: 'railKit', minSpacingMm: 600, maxSpacingMm: 900, kitDepthMm: 845.5 },
    cables: [buildCable({ kind: 'dac', isSideSwapped: true })],
    deviceId: 'device-1',
    deviceName: 'Acme SX-2200',
  }),
});

let context;

beforeEach(async () => {
  context = await renderApp({
    checks: [OLDER_CHECK, NEWER_CHECK],
    devices: [buildDevice()],
    input: buildCheckInput({ rackDepthMm: 1234 }),
  });
  openTab('Saved');
});

function renameOlderCheck(name) {
  pressButton('Actions for Row A');
  pressButton('Rename');
  fillFields({ Name: name });
  pressButton('Save');
}

test('lists the newest check first', () => {
  expect(listRowSummaries(/^Row/)).toEqual(['Row B, NG', 'Row A, OK']);
});

test('finds a check by its device', () => {
  fillFields({ 'Search saved checks': 'sx2200' });

  expect(listRowSummaries(/^Row/)).toEqual(['Row B, NG']);
});

test('restores every input of a tapped check', async () => {
  pressButton(/^Row B, NG/);

  await waitFor(async () =>
    expect(parseCheckerForm(await context.repository.getDraft()).input).toEqual(NEWER_CHECK.input),
  );
});

test('restores the replaced figures on Undo', () => {
  pressButton(/^Row B, NG/);

  pressButton('Undo');

  expect(getField('Usable depth')).toHaveDisplayValue('1234');
});

test('keeps the position of a renamed check', async () => {
  renameOlderCheck('Row Z');

  await waitFor(() => expect(listRowSummaries(/^Row/)).toEqual(['Row B, NG', 'Row Z, OK']));
});

test.each(UNUSUAL_NAMES)('finds the name %s as typed after a restart', async name => {
  renameOlderCheck(name);
  await screen.findByRole('button', { name });
  await restartApp(context);
  openTab('Saved');

  fillFields({ 'Search saved checks': name });

  expect(listRowSummaries(/, (OK|NG), /)).toEqual([`${name}, OK`]);
});

test('keeps the old name when a rename fails', async () => {
  context.setReadOnly(true);

  renameOlderCheck('Row Z');

  await screen.findByText('Could not save – try again');
  expect(getButton(/^Row A, OK/)).toBeVisible();
});

test('deletes a check after a confirmation that names it', async () => {
  requestRowDeletion(/^Row A, OK/);
  expect(screen.getByText('Delete “Row A”?')).toBeVisible();

  pressButton('Delete');

  await waitFor(() => expect(listRowSummaries(/^Row/)).toEqual(['Row B, NG']));
});

test('keeps a check whose deletion fails', async () => {
  context.setReadOnly(true);
  requestRowDeletion(/^Row A, OK/);

  pressButton('Delete');

  await screen.findByText('Could not save – try again');
  expect(getButton(/^Row A, OK/)).toBeVisible();
});

test('keeps a check unchanged when its device is edited', async () => {
  openTab('Library');
  pressButton(/^Acme SX-2200/);
  fillFields({ 'Device depth': '500' });
  pressButton('Save');
  await screen.findByRole('button', { name: /500 mm/ });

  expect((await context.repository.listChecks()).records).toContainEqual(NEWER_CHECK);
});

test('keeps a check unchanged when its device is deleted', async () => {
  openTab('Library');
  requestRowDeletion(/^Acme SX-2200/);
  pressButton('Delete');
  await screen.findByText('No devices yet – tap + to add');

  expect((await context.repository.listChecks()).records).toContainEqual(NEWER_CHECK);
});

test('exports only the listed checks as CSV', async () => {
  fillFields({ 'Search saved checks': 'sx2200' });
  pressButton('More actions');

  pressButton('Export as CSV');

  await waitFor(() => expect(context.services.shareFile).toHaveBeenCalled());
  expect(context.services.shareFile.mock.lastCall[0].content.match(/Row \w/g)).toEqual(['Row B']);
});

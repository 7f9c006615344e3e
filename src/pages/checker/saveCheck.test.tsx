import { screen } from '@testing-library/react-native';

import { buildCheckInput, buildSavedCheck } from '../../../test/builders';
import {
  fillFields,
  getButton,
  getField,
  listRowSummaries,
  openTab,
  pressButton,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const waitForSavedTab = () => screen.findByLabelText('Search saved checks');

describe('a new check', () => {
  let context;

  beforeEach(async () => {
    context = await renderApp({ input: buildCheckInput() });
    pressButton('Save');
    fillFields({ Name: ' Row B U12 ' });
  });

  test('is listed in Saved under its trimmed name', async () => {
    pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Row B U12, OK/ })).toBeVisible();
  });

  test('is written once on a double tap', async () => {
    pressButton('Save');
    pressButton('Save');
    await waitForSavedTab();

    expect((await context.repository.listChecks()).records).toHaveLength(1);
  });

  test.each([
    ['blank', '  '],
    ['81 characters long', 'あ'.repeat(81)],
  ])('cannot be saved while its name is %s', (_, name) => {
    fillFields({ Name: name });

    expect(screen.getAllByRole('button', { name: 'Save' }).at(-1)).toBeDisabled();
  });

  test('can be saved again after a failed write', async () => {
    context.setReadOnly(true);
    pressButton('Save');
    await screen.findByText('Could not save – try again');
    context.setReadOnly(false);

    pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Row B U12, OK/ })).toBeVisible();
  });

  test('is not overwritten by the next save', async () => {
    pressButton('Save');
    await waitForSavedTab();
    openTab('Checker');

    pressButton('Save');

    expect(getField('Name')).toHaveDisplayValue('');
    expect(screen.queryByRole('button', { name: 'Update' })).toBeNull();
  });

  test('leads to the next rack with the same device', async () => {
    pressButton('Save');
    await waitForSavedTab();

    pressButton('Next rack');

    expect(getField('Usable depth')).toHaveDisplayValue('');
    expect(getField('Device depth')).toHaveDisplayValue('800');
  });
});

describe('a check loaded from Saved', () => {
  beforeEach(async () => {
    await renderApp({ checks: [buildSavedCheck({ createdAt: '2020-01-01T00:00:00.000Z' })] });
    openTab('Saved');
    fillFields({ 'Search saved checks': 'U12' });
    pressButton(/^Row B U12, OK/);
    fillFields({ 'Front rail': '10' });
  });

  test('is replaced by Update', async () => {
    pressButton('Save');

    pressButton('Update');

    await waitForSavedTab();
    expect(listRowSummaries(/^Row B/)).toEqual(['Row B U12, NG']);
  });

  test('is kept by Save as new', async () => {
    pressButton('Save');

    pressButton('Save as new');

    await waitForSavedTab();
    expect(listRowSummaries(/^Row B/).sort()).toEqual(['Row B U12, NG', 'Row B U12, OK']);
  });

  test('saved under a new name is not hidden by the earlier search', async () => {
    pressButton('Save');
    fillFields({ Name: 'Comms room' });

    pressButton('Save as new');

    await waitForSavedTab();
    expect(getButton(/^Comms room, NG/)).toBeVisible();
  });

  test('is no longer offered for Update after New check', () => {
    pressButton('New check');
    pressButton('Same device, next rack');
    fillFields({ 'Usable depth': '1000', 'Front rail': '50', 'Rear rail': '800' });

    pressButton('Save');

    expect(screen.getByText('Save check')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Update' })).toBeNull();
  });
});

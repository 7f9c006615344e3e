import { Skia } from '@shopify/react-native-skia';
import { screen, waitFor } from '@testing-library/react-native';

import { buildCheckInput, buildSavedCheck } from '../../../test/builders';
import { fillFields, getButton, getField, openTab, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const waitForPreview = () => screen.findByRole('img', { name: /^Preview/ });

describe('the default name', () => {
  test.each([
    ['Fit check', undefined],
    ['Acme SX-2200', 'Acme SX-2200'],
    ['架'.repeat(80), '架'.repeat(141)],
  ])('is %s', async (expectedName, deviceName) => {
    await renderApp({ input: buildCheckInput({ deviceName }) });

    pressButton('Export image');

    expect(getField('Name on the image')).toHaveDisplayValue(expectedName);
  });

  test('of a saved check is its saved name', async () => {
    await renderApp({ checks: [buildSavedCheck()] });
    openTab('Saved');
    pressButton('Actions for Row B U12');

    pressButton('Export image');

    expect(getField('Name on the image')).toHaveDisplayValue('Row B U12');
  });
});

describe('with the fonts loaded', () => {
  let services;
  let surfaceSpy;

  beforeEach(async () => {
    ({ services } = await renderApp({ input: buildCheckInput(), hasFonts: true }));
    surfaceSpy = jest.spyOn(Skia.Surface, 'Make');
    pressButton('Export image');
    await waitForPreview();
  });

  afterEach(() => surfaceSpy.mockRestore());

  test('Share passes a PNG under a sanitized file name', async () => {
    fillFields({ 'Name on the image': 'Row B/U12 #3' });

    pressButton('Share');

    await waitFor(() =>
      expect(services.shareFile).toHaveBeenCalledWith({
        fileName: expect.stringMatching(/^Row B[^/#]*U12[^/#]*3\.png$/),
        mimeType: 'image/png',
        encoding: 'base64',
        content: expect.stringMatching(/^iVBORw0KGgo/),
      }),
    );
  });

  test('typing the name does not render a PNG', () => {
    fillFields({ 'Name on the image': 'Row B' });

    expect(screen.getByRole('img', { name: 'Preview of the image “Row B”' })).toBeVisible();
    expect(surfaceSpy).not.toHaveBeenCalled();
  });

  test('a running export ignores further taps', async () => {
    services.shareFile.mockReturnValue(new Promise(() => {}));

    pressButton('Share');
    pressButton('Share');
    pressButton('Save to Photos');

    await waitFor(() => expect(services.shareFile).toHaveBeenCalled());
    expect(surfaceSpy).toHaveBeenCalledTimes(1);
  });

  test('Save to Photos is busy until it confirms', async () => {
    pressButton('Save to Photos');

    expect(getButton('Save to Photos')).toBeBusy();
    expect(await screen.findByText('Saved to Photos')).toBeOnTheScreen();
  });

  test('denied photo access points to Share', async () => {
    services.saveToPhotos.mockResolvedValue('denied');

    pressButton('Save to Photos');

    expect(await screen.findByText('Photo access denied – use Share instead')).toBeVisible();
  });

  test.each([
    ['render', () => surfaceSpy.mockReturnValueOnce(null)],
    ['write', () => services.saveToPhotos.mockRejectedValueOnce(new Error('disk full'))],
  ])('a failed %s can be retried', async (_, injectFailure) => {
    injectFailure();
    pressButton('Save to Photos');
    await screen.findByText('Could not export the image – try again');

    pressButton('Save to Photos');

    expect(await screen.findByText('Saved to Photos')).toBeOnTheScreen();
  });
});

test('a failed font load can be retried', async () => {
  await renderApp({
    input: buildCheckInput(),
    hasFonts: true,
    configureContext: ({ services }) =>
      services.readFontBase64.mockRejectedValueOnce(new Error('I/O error')),
  });
  pressButton('Export image');

  pressButton('Retry');

  expect(await waitForPreview()).toBeVisible();
});

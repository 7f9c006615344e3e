import { Skia } from '@shopify/react-native-skia';

import { loadTextContexts, type TextContexts } from '../../../test/fonts';
import { findLayoutErrors, getLabelBounds, listTexts } from '../../../test/sceneQueries';
import { LANGUAGES, type Language } from '../records/settings';
import { panelPalette } from '../theme/diagramPalettes';
import { buildCableGuideScene } from './buildCableGuideScene';
import { buildGuideScene } from './buildGuideScene';

let contexts: TextContexts;
beforeAll(async () => {
  contexts = await loadTextContexts(Skia);
});

function getOptions(language: Language = 'en', width = 366) {
  return { width, palette: panelPalette, ...contexts[language] };
}

describe.each(LANGUAGES)('layout in %s', language => {
  describe.each([296, 366, 420])('at width %i', width => {
    test.each([false, true])('fits the rack guide with isReversed %s', isReversed => {
      const scene = buildGuideScene({ ...getOptions(language, width), isReversed });

      expect(findLayoutErrors(scene)).toEqual([]);
    });

    test('fits the cable guide', () => {
      expect(findLayoutErrors(buildCableGuideScene(getOptions(language, width)))).toEqual([]);
    });
  });
});

test.each([
  { isReversed: false, expected: ['Pf', 'L', 'Pr'] },
  { isReversed: true, expected: ['Pr', 'L', 'Pf'] },
])('orders the dimensions as $expected with isReversed $isReversed', ({ isReversed, expected }) => {
  const scene = buildGuideScene({ ...getOptions(), isReversed });

  const symbols = ['L', 'Pf', 'Pr'].sort(
    (first, second) => getLabelBounds(scene, first).left - getLabelBounds(scene, second).left,
  );

  expect(symbols).toEqual(expected);
});

test('labels the cable guide with the names of both cable fields', () => {
  expect(listTexts(buildCableGuideScene(getOptions()))).toEqual([
    'Device',
    'Connector length',
    'Bend radius',
  ]);
});

import { Skia } from '@shopify/react-native-skia';
import fc from 'fast-check';
import * as v from 'valibot';

import { checkInputArbitrary } from '../../../test/arbitraries';
import diagramCases from '../../../test/fixtures/diagramCases.json';
import { loadTextContexts, type TextContexts } from '../../../test/fonts';
import { findLayoutErrors, getLabelBackground, listLabels } from '../../../test/sceneQueries';
import { computeFit } from '../fit/computeFit';
import { checkInputSchema, type CheckInput } from '../fit/schemas';
import { LANGUAGES, type Language } from '../records/settings';
import { panelPalette } from '../theme/diagramPalettes';
import { buildDiagramScene } from './buildDiagramScene';

const CANVASES = LANGUAGES.flatMap(language => [296, 366, 420].map(width => ({ language, width })));

let contexts: TextContexts;
beforeAll(async () => {
  contexts = await loadTextContexts(Skia);
});

function buildScene(input: CheckInput, { language, width }: { language: Language; width: number }) {
  const result = computeFit(input);
  return buildDiagramScene({ input, result, width, palette: panelPalette, ...contexts[language] });
}

describe.each(diagramCases)('$name', diagramCase => {
  const input = v.parse(checkInputSchema, diagramCase.input);

  test('stays inside the canvas with no overlapping labels', () => {
    expect(CANVASES.flatMap(canvas => findLayoutErrors(buildScene(input, canvas)))).toEqual([]);
  });

  test('labels each clearance in the color of its state', () => {
    const { frontLabel, frontState, rearLabel, rearState } = diagramCase.expected;
    const colors: Record<string, string> = { OK: '#34D399', Caution: '#FBBF24', NG: '#F87171' };

    const scene = buildScene(input, { language: 'en', width: 366 });

    expect(getLabelBackground(scene, frontLabel)).toBe(colors[frontState]);
    expect(getLabelBackground(scene, rearLabel)).toBe(colors[rearState]);
  });
});

test.each(CANVASES)(
  'keeps any input inside the canvas with no overlapping labels in $language at width $width',
  canvas => {
    fc.assert(
      fc.property(checkInputArbitrary, input => {
        expect(findLayoutErrors(buildScene(input, canvas))).toEqual([]);
      }),
    );
  },
);

test('draws every label at 11 pt or more', () => {
  fc.assert(
    fc.property(checkInputArbitrary, input => {
      const labels = listLabels(buildScene(input, { language: 'ja', width: 296 }));
      const fontSizes = labels.map(({ bounds }) => bounds.bottom - bounds.top);

      expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(11);
    }),
  );
});

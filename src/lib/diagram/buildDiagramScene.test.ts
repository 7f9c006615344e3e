import { buildCable, buildCheckInput } from '../../../test/builders';
import {
  getColorBounds,
  getLabelBackground,
  getLabelBounds,
  listShapes,
  listTexts,
} from '../../../test/sceneQueries';
import { computeFit } from '../fit/computeFit';
import type { CheckInput } from '../fit/schemas';
import { createI18n } from '../i18n/createI18n';
import { panelPalette } from '../theme/diagramPalettes';
import { buildDiagramScene } from './buildDiagramScene';
import { estimateTextWidth } from './estimateTextWidth';

const { t } = createI18n('en');
const RAIL_KIT = { type: 'railKit', minSpacingMm: 600, maxSpacingMm: 900 } as const;

/** Without an overrun, x = 16 + 0.3 * positionMm. The default device spans x = 31 to 271. */
function buildScene(overrides: Partial<CheckInput>) {
  const input = buildCheckInput(overrides);
  return buildDiagramScene({
    input,
    result: computeFit(input),
    width: 354,
    palette: panelPalette,
    t,
    measureTextWidth: estimateTextWidth,
  });
}

describe('cables', () => {
  const CENTERED_DEVICE = { frontRailMm: 200, rearRailMm: 800, deviceDepthMm: 600 };
  const RACK_CENTER_X = 166;

  test.each([
    { kind: 'power', isSideSwapped: false, isReversed: false, expected: 'rear' },
    { kind: 'fiber', isSideSwapped: false, isReversed: false, expected: 'front' },
    { kind: 'dac', isSideSwapped: false, isReversed: false, expected: 'front' },
    { kind: 'aoc', isSideSwapped: false, isReversed: false, expected: 'front' },
    { kind: 'lan', isSideSwapped: false, isReversed: false, expected: 'front' },
    { kind: 'power', isSideSwapped: true, isReversed: false, expected: 'front' },
    { kind: 'dac', isSideSwapped: true, isReversed: false, expected: 'rear' },
    { kind: 'power', isSideSwapped: false, isReversed: true, expected: 'front' },
    { kind: 'dac', isSideSwapped: false, isReversed: true, expected: 'rear' },
    { kind: 'dac', isSideSwapped: true, isReversed: true, expected: 'front' },
  ] as const)(
    'draws $kind at the $expected with isSideSwapped $isSideSwapped and isReversed $isReversed',
    ({ kind, isSideSwapped, isReversed, expected }) => {
      const cables = [buildCable({ kind, isSideSwapped })];
      const scene = buildScene({ ...CENTERED_DEVICE, cables, isReversed });

      const { left } = getColorBounds(scene, panelPalette.cable[kind]);

      expect(left < RACK_CENTER_X ? 'front' : 'rear').toBe(expected);
    },
  );

  test('ends the limiting cable where the zone starts', () => {
    const scene = buildScene({ cables: [buildCable({ connectorLengthMm: 60, bendRadiusMm: 40 })] });

    expect(getColorBounds(scene, panelPalette.cable.power).right).toBeCloseTo(301);
  });

  test('draws only the largest cable of a kind on one side', () => {
    const smallCable = buildCable({ bendRadiusMm: 20 });
    const largeCable = buildCable({ bendRadiusMm: 60 });

    expect(buildScene({ cables: [smallCable, largeCable] })).toEqual(
      buildScene({ cables: [largeCable] }),
    );
  });

  test('separates two cables of equal length', () => {
    const cables = [buildCable({ kind: 'fiber' }), buildCable({ kind: 'dac' })];
    const scene = buildScene({ ...CENTERED_DEVICE, cables });

    expect(getColorBounds(scene, panelPalette.cable.fiber).left).toBeCloseTo(47.5);
    expect(getColorBounds(scene, panelPalette.cable.dac).left).toBeCloseTo(50.5);
  });
});

describe('mounting', () => {
  test('draws no hardware for a device on both rails', () => {
    const colors = listShapes(buildScene({})).map(shape => shape.color);

    expect(colors).not.toContain(panelPalette.mounting);
  });

  test('draws a rail kit from the front rail to the rear rail', () => {
    const kit = getColorBounds(buildScene({ mounting: RAIL_KIT }), panelPalette.mounting);

    expect(kit).toMatchObject({ left: 31, right: 256 });
  });

  test('draws a rail kit that is too long in red, past the rear rail', () => {
    const scene = buildScene({ mounting: { ...RAIL_KIT, minSpacingMm: 850 } });

    expect(getColorBounds(scene, '#F87171')).toMatchObject({ left: 31, right: 286 });
  });

  test('extends the cable arm to the kit depth', () => {
    const scene = buildScene({ mounting: { ...RAIL_KIT, kitDepthMm: 900 } });

    expect(getColorBounds(scene, panelPalette.nearRail).right).toBeCloseTo(301);
  });

  test.each([
    { rail: 'front', isReversed: false, expected: { left: 28.5, right: 50 } },
    { rail: 'rear', isReversed: true, expected: { left: 237, right: 258.5 } },
  ])('draws the mounting bracket on the $rail rail', ({ isReversed, expected }) => {
    const scene = buildScene({ mounting: { type: 'singleRail' }, deviceDepthMm: 300, isReversed });

    expect(getColorBounds(scene, panelPalette.mounting)).toMatchObject(expected);
  });
});

describe('labels', () => {
  test('labels the rack, the rails and the device with their dimensions', () => {
    expect(listTexts(buildScene({}))).toEqual(
      expect.arrayContaining(['D 1000', 'F 50', 'R 800', 'Rail spacing 750', 'L 800']),
    );
  });

  test('moves the depth label of a short device to a callout', () => {
    expect(getLabelBackground(buildScene({ deviceDepthMm: 40 }), 'L 40')).toBe('#0E1726');
  });

  test.each([40, 700])('labels the face at the rear of a reversed %i mm device', deviceDepthMm => {
    const scene = buildScene({ isReversed: true, deviceDepthMm });

    expect(getLabelBounds(scene, 'Face').left).toBeGreaterThan(200);
  });

  test('shows the spacing violation and the unchecked items together', () => {
    expect(listTexts(buildScene({ deviceDepthMm: 400 }))).toEqual(
      expect.arrayContaining([
        'Device does not reach rear rail',
        'Power cable and rail kit not checked',
      ]),
    );
  });

  test('draws the unchecked items on an opaque background', () => {
    expect(getLabelBackground(buildScene({}), 'Power cable and rail kit not checked')).toBe(
      '#0E1726',
    );
  });
});

import { Skia } from '@shopify/react-native-skia';

import { buildCheckInput } from '../../../test/builders';
import { loadTextContexts, type TextContexts } from '../../../test/fonts';
import '../../../test/patchCanvasKit';
import { readPixel } from '../../../test/pixels';
import { getLabelBounds } from '../../../test/sceneQueries';
import type { Scene } from '../diagram/scene';
import { getCenter } from '../diagram/shapes';
import { buildCheckReport } from './buildCheckReport';
import { encodeScenePng } from './encodePng';

const EMPTY_SCENE: Scene = { width: 800, height: 100, shapes: [] };

let context: TextContexts['en'];
beforeAll(async () => {
  context = (await loadTextContexts(Skia)).en;
});
afterEach(() => jest.restoreAllMocks());

function encodeScene(scene: Scene): string {
  return encodeScenePng(Skia, scene, context.textRenderer);
}

function decodePng(base64: string) {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64))!;
}

test('returns base64 that starts with the PNG signature', () => {
  expect(encodeScene(EMPTY_SCENE)).toMatch(/^iVBORw0KGgo/);
});

test('scales the scene to a width of 1600 px', () => {
  const image = decodePng(encodeScene(EMPTY_SCENE));

  expect([image.width(), image.height()]).toEqual([1600, 200]);
});

test('fills the background with opaque white', () => {
  expect(readPixel(decodePng(encodeScene(EMPTY_SCENE)), 1599, 199)).toEqual([255, 255, 255, 255]);
});

describe('zone colors', () => {
  /** Returns a column of pixels through the rear zone, at the height of the device. */
  function readRearZonePixels(deviceDepthMm: number): number[][] {
    const rack = { rackDepthMm: 100, frontRailMm: 20, rearRailMm: 60, marginMm: 20 } as const;
    const input = buildCheckInput({
      ...rack,
      deviceDepthMm,
      frontProtrusionMm: 0,
      rearProtrusionMm: 20,
    });
    const report = buildCheckReport({ name: 'Row B', input, timestamp: '2027-01-09', ...context });
    const image = decodePng(encodeScene(report));
    const deviceCenterY = 2 * getCenter(getLabelBounds(report, `L ${deviceDepthMm}`)).y;
    // The rear zone ends at x = 1444 px.
    return Array.from({ length: 24 }, (_, offset) =>
      readPixel(image, 1400, deviceCenterY + offset),
    );
  }

  // Each expected value is the verdict color at 44% opacity over the wall, #F3F6FB, or over the
  // white page for an overrun, which is outside the rack.
  test.each([
    { verdict: 'OK', color: 'green', deviceDepthMm: 40, expected: [141, 192, 176, 255] },
    { verdict: 'Caution', color: 'amber', deviceDepthMm: 45, expected: [232, 199, 141, 255] },
    { verdict: 'NG', color: 'red', deviceDepthMm: 80, expected: [230, 161, 161, 255] },
  ])('fills the zone of $verdict with $color', ({ deviceDepthMm, expected }) => {
    expect(readRearZonePixels(deviceDepthMm)).toContainEqual(expected);
  });

  test('hatches an overrun with solid red', () => {
    expect(readRearZonePixels(80)).toContainEqual([198, 40, 40, 255]);
  });
});

test('throws when Skia cannot allocate the surface', () => {
  jest.spyOn(Skia.Surface, 'Make').mockReturnValue(null);

  expect(() => encodeScene(EMPTY_SCENE)).toThrow(
    'Skia could not allocate a surface of 1600 x 200 px',
  );
});

test('throws when Skia cannot encode the image', () => {
  const imagePrototype = Object.getPrototypeOf(decodePng(encodeScene(EMPTY_SCENE)));
  jest.spyOn(imagePrototype, 'encodeToBase64').mockReturnValue(null);

  expect(() => encodeScene(EMPTY_SCENE)).toThrow('Skia could not encode an image of 1600 x 200 px');
});

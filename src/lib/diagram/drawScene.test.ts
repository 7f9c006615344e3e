import { Skia } from '@shopify/react-native-skia';

import { loadTextContexts } from '../../../test/fonts';
import '../../../test/patchCanvasKit';
import { readPixel } from '../../../test/pixels';
import { recordScenePicture } from './drawScene';
import type { Shape } from './scene';
import { createBounds, createGroup, createRect, createSegment, createStroke } from './shapes';
import type { TextRenderer } from './textRenderer';
import { createText } from './textShapes';

const RED = [255, 0, 0, 255];
const TRANSPARENT = [0, 0, 0, 0];
const RED_SQUARE = createRect(createBounds(0, 10, 0, 10), '#FF0000');
const RED_GLYPH = createText(
  { text: '■', width: 20, style: { fontSize: 20, weight: 'regular', color: '#FF0000' } },
  20,
  30,
);

function renderShapes(shapes: Shape[], textRenderer: TextRenderer | null = null, scale = 1) {
  const picture = recordScenePicture(Skia, { width: 40, height: 40, shapes }, textRenderer, scale);
  const surface = Skia.Surface.Make(40 * scale, 40 * scale)!;
  surface.getCanvas().drawPicture(picture);
  return surface.makeImageSnapshot();
}

test('leaves the background transparent', () => {
  expect(readPixel(renderShapes([RED_SQUARE]), 15, 15)).toEqual(TRANSPARENT);
});

test('multiplies the scene by the scale', () => {
  expect(readPixel(renderShapes([RED_SQUARE], null, 2), 15, 15)).toEqual(RED);
});

test('scales and translates a group', () => {
  expect(readPixel(renderShapes([createGroup([RED_SQUARE], 20, 20, 2)]), 35, 35)).toEqual(RED);
});

test('draws text around its center line', async () => {
  const { textRenderer } = (await loadTextContexts(Skia)).ja;

  expect(readPixel(renderShapes([RED_GLYPH], textRenderer), 30, 30)).toEqual(RED);
});

test('skips only the text when there is no text renderer', () => {
  const image = renderShapes([RED_GLYPH, RED_SQUARE]);

  expect(readPixel(image, 30, 30)).toEqual(TRANSPARENT);
  expect(readPixel(image, 5, 5)).toEqual(RED);
});

test('does not apply a gradient to the next shape', () => {
  const gradient = { ...RED_SQUARE, color: '#0000FF', bottomColor: '#00FF00' };

  expect(readPixel(renderShapes([gradient, RED_SQUARE]), 5, 5)).toEqual(RED);
});

test('does not apply a dash pattern to the next stroke', () => {
  const style = { color: '#FF0000', width: 4 };
  const image = renderShapes([
    createStroke([createSegment(0, 10, 40, 10)], { ...style, dash: [10, 10] }),
    createStroke([createSegment(0, 30, 40, 30)], style),
  ]);

  expect(readPixel(image, 15, 10)).toEqual(TRANSPARENT);
  expect(readPixel(image, 15, 30)).toEqual(RED);
});

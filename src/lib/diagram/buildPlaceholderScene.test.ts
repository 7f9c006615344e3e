import { findLayoutErrors, listTexts } from '../../../test/sceneQueries';
import { panelPalette } from '../theme/diagramPalettes';
import { buildPlaceholderScene } from './buildPlaceholderScene';

test.each([
  { width: 296, height: 260 },
  { width: 366, height: 196 },
  { width: 420, height: 130 },
])('stays inside a canvas of $width x $height', size => {
  expect(findLayoutErrors(buildPlaceholderScene({ ...size, palette: panelPalette }))).toEqual([]);
});

test('has no text', () => {
  const scene = buildPlaceholderScene({ width: 366, height: 196, palette: panelPalette });

  expect(listTexts(scene)).toEqual([]);
});

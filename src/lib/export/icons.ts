import type { Point, Shape } from '../diagram/scene';
import {
  createBounds,
  createCircle,
  createGroup,
  createPolygon,
  createRect,
  createSegment,
  createStroke,
} from '../diagram/shapes';
import type { Verdict } from '../fit/verdict';
import { darkColors } from '../theme/colors';
import type { Block } from './blocks';
import { reportColors } from './reportStyles';

// The font has no glyphs for these icons. Coordinates are in each icon's square view box.
const VERDICT_VIEW_BOX_SIZE = 20;
const APP_VIEW_BOX_SIZE = 48;
const APP_ICON_BACKGROUND = '#16233B';

function toPoints(...pairs: [number, number][]): Point[] {
  return pairs.map(([x, y]) => ({ x, y }));
}

function scaleIcon(shapes: Shape[], viewBoxSize: number, size: number): Block {
  return { width: size, height: size, shapes: [createGroup(shapes, 0, 0, size / viewBoxSize)] };
}

function buildVerdictShapes(verdict: Verdict): Shape[] {
  const color = reportColors.verdict[verdict];
  const markStyle = { color: reportColors.surface, width: 2, hasRoundCaps: true };
  switch (verdict) {
    case 'OK':
      return [
        createCircle(10, 10, 10, color),
        createStroke([toPoints([5.4, 10.4], [8.6, 13.6], [14.6, 7])], markStyle),
      ];
    case 'Caution':
      return [
        createPolygon(toPoints([10, 0.5], [20, 18.5], [0, 18.5]), color),
        createStroke([createSegment(10, 7.6, 10, 11.8)], markStyle),
        createCircle(10, 15.3, 1.2, markStyle.color),
      ];
    case 'NG':
      return [
        createPolygon(
          toPoints([6, 0], [14, 0], [20, 6], [20, 14], [14, 20], [6, 20], [0, 14], [0, 6]),
          color,
        ),
        createStroke(
          [createSegment(6.5, 6.5, 13.5, 13.5), createSegment(13.5, 6.5, 6.5, 13.5)],
          markStyle,
        ),
      ];
  }
}

export function buildVerdictIcon(verdict: Verdict, size: number): Block {
  return scaleIcon(buildVerdictShapes(verdict), VERDICT_VIEW_BOX_SIZE, size);
}

/** Reproduces assets/app-icon.svg. */
export function buildAppIcon(size: number): Block {
  const doors = [10, 38].map(x => createSegment(x, 11, x, 37));
  const shapes = [
    createRect(createBounds(0, 48, 0, 48), APP_ICON_BACKGROUND, 11),
    createStroke(doors, { color: darkColors.accent, width: 3, hasRoundCaps: true }),
    ...[15, 25].flatMap(top => [
      createRect(createBounds(14, 29, top, top + 8), darkColors.text, 1.8),
      createCircle(17.5, top + 4, 1.2, APP_ICON_BACKGROUND),
    ]),
    createRect(createBounds(31, 34.6, 15, 33), darkColors.verdict.OK, 1.4),
  ];
  return scaleIcon(shapes, APP_VIEW_BOX_SIZE, size);
}

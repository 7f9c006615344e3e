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
import { APP_ICON_SHAPES, APP_ICON_VIEW_BOX_SIZE } from '../theme/appIcon';
import type { Block } from './blocks';
import { reportColors } from './reportStyles';

// The font has no glyphs for these icons. Coordinates are in each icon's square view box.
const VERDICT_VIEW_BOX_SIZE = 20;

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

export function buildAppIcon(size: number): Block {
  const shapes = APP_ICON_SHAPES.map(({ x, y, width, height, radius, color }) =>
    createRect(createBounds(x, x + width, y, y + height), color, radius),
  );
  return scaleIcon(shapes, APP_ICON_VIEW_BOX_SIZE, size);
}

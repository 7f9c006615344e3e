import type { RackSide } from '../fit/schemas';
import type { Verdict } from '../fit/verdict';
import type { DiagramPalette } from '../theme/diagramPalettes';
import { getEdgeX, type DiagramLayout } from './diagramLayout';
import { createBox } from './oblique';
import type { Bounds, Point, Shape } from './scene';
import { applyOpacity, createSegment, createStroke, inflateBounds } from './shapes';

const ZONE_OPACITY = { side: 0.44, top: 0.6, end: 0.17 };
const LIMIT_LINE_WIDTH = 1.25;
const HATCH = { pitch: 7, width: 1.25 };

/** Returns lines that rise at 45 degrees, clipped to `bounds`. */
function getHatchLines({ left, top, right, bottom }: Bounds): Point[][] {
  const lines: Point[][] = [];
  // Each line is x + y = sum.
  for (let sum = left + top + HATCH.pitch; sum < right + bottom; sum += HATCH.pitch) {
    const startX = Math.max(left, sum - bottom);
    const endX = Math.min(right, sum - top);
    lines.push(createSegment(startX, sum - startX, endX, sum - endX));
  }
  return lines;
}

/** Builds the translucent clearance of one side, or its hatched overrun when `state` is NG. */
export function buildZoneShapes(
  layout: DiagramLayout,
  side: RackSide,
  state: Verdict,
  palette: DiagramPalette,
): Shape[] {
  const zone = layout.zones[side];
  const color = palette.zone[state];
  const lineBounds = inflateBounds(zone, -LIMIT_LINE_WIDTH / 2);
  const limitX = zone.left === getEdgeX(layout.rack, side) ? lineBounds.right : lineBounds.left;
  const limitLine = createSegment(limitX, zone.top, limitX, zone.bottom);

  const shapes = createBox(zone, {
    side: applyOpacity(color, ZONE_OPACITY.side),
    top: applyOpacity(color, ZONE_OPACITY.top),
    end: applyOpacity(color, ZONE_OPACITY.end),
  });
  shapes.push(createStroke([limitLine], { color, width: LIMIT_LINE_WIDTH }));
  if (state === 'NG') shapes.push(createStroke(getHatchLines(zone), { color, width: HATCH.width }));
  return shapes;
}

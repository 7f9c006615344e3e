import { getCableRackSide } from '../fit/cableSides';
import { getCableLengthMm } from '../fit/computeFit';
import type { CableSpec, CheckInput, RackSide } from '../fit/schemas';
import type { DiagramPalette } from '../theme/diagramPalettes';
import { getEdgeX, OUTWARD_DIRECTIONS, type DiagramLayout } from './diagramLayout';
import type { Shape } from './scene';
import { createBounds, createRect, createStroke, getQuarterArc, inflateBounds } from './shapes';

const CABLE_WIDTH = 2.5;
/** The least distance between the outer edges of two cables, so that equal ones stay visible. */
const CABLE_PITCH = 3;
/** Separates a cable from a device or a protrusion of a similar color behind it. */
const OUTLINE_WIDTH = 0.6;
const CONNECTOR = { minLength: 3, maxPitch: 8, gap: 1.5, radius: 1.5, bottomInset: 5 };

/** Returns the largest cable of each kind on `side`, largest first. */
function selectDrawnCables({ cables, isReversed }: CheckInput, side: RackSide): CableSpec[] {
  return cables
    .filter(cable => getCableRackSide(cable, isReversed) === side)
    .sort((first, second) => getCableLengthMm(second) - getCableLengthMm(first))
    .filter((cable, _, sorted) => sorted.find(other => other.kind === cable.kind) === cable);
}

/**
 * Builds each cable as its connector, a quarter arc and a drop to the floor. The largest cable is
 * uppermost, so the cables nest without crossing.
 */
export function buildCableShapes(
  input: CheckInput,
  { device, rack, pointsPerMm }: DiagramLayout,
  side: RackSide,
  palette: DiagramPalette,
): Shape[] {
  const cables = selectDrawnCables(input, side);
  const pitch = Math.min(CONNECTOR.maxPitch, (device.bottom - device.top) / cables.length);
  const top = Math.max(device.top, device.bottom - CONNECTOR.bottomInset - pitch * cables.length);
  const halfHeight = (pitch - CONNECTOR.gap) / 2;
  const toX = (distance: number): number =>
    getEdgeX(device, side) + OUTWARD_DIRECTIONS[side] * distance;

  const outlines: Shape[] = [];
  const shapes: Shape[] = [];
  let maxExtent = Infinity;
  cables.forEach((cable, index) => {
    const extent = Math.min(getCableLengthMm(cable) * pointsPerMm, maxExtent);
    maxExtent = Math.max(extent - CABLE_PITCH, 0);

    const y = top + pitch * (index + 0.5);
    const connectorEnd = Math.min(cable.connectorLengthMm * pointsPerMm, extent);
    const connectorStart = Math.min(0, connectorEnd - CONNECTOR.minLength);
    const connector = createBounds(
      toX(connectorStart),
      toX(connectorEnd),
      y - halfHeight,
      y + halfHeight,
    );

    const dropDistance = extent - CABLE_WIDTH / 2;
    const radius = Math.max(dropDistance - connectorEnd, 0);
    // Height is not to scale, so an arc that would pass through the floor is flattened.
    const arcEnd = { x: toX(dropDistance), y: Math.min(y + radius, rack.bottom - CABLE_WIDTH) };
    const arc = getQuarterArc({ x: toX(dropDistance - radius), y }, arcEnd);
    const color = palette.cable[cable.kind];

    outlines.push(
      // The outline stops halfway along the arc, so that it does not cut into the zone.
      createStroke([arc.slice(0, Math.ceil(arc.length / 2))], {
        color: palette.wall,
        width: CABLE_WIDTH + 2 * OUTLINE_WIDTH,
      }),
      createRect(inflateBounds(connector, OUTLINE_WIDTH), palette.wall, CONNECTOR.radius),
    );
    shapes.push(
      createStroke([[...arc, { x: arcEnd.x, y: rack.bottom }]], { color, width: CABLE_WIDTH }),
      createRect(connector, color, CONNECTOR.radius),
    );
  });
  return [...outlines, ...shapes];
}

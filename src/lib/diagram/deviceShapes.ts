import { getRackSide, type DeviceEnd } from '../fit/cableSides';
import type { CheckInput } from '../fit/schemas';
import type { DiagramPalette } from '../theme/diagramPalettes';
import { getEdgeX, getXFromFace, OUTWARD_DIRECTIONS, type DiagramLayout } from './diagramLayout';
import { createBox, getEndFace, projectPoint } from './oblique';
import type { Bounds, Shape } from './scene';
import { createBounds, createPolygon, createStroke, getCenter } from './shapes';

/** The face has a bezel of almost the device's height, and the back has a slim handle. */
const PROTRUSION_INSETS = { face: { top: 1, bottom: 1 }, back: { top: 5, bottom: 20 } };
const VENT = { distances: [12, 16, 20, 24, 28], endInset: 6, near: 0.22, far: 0.78, width: 1.2 };
const PORT = { fractions: [0.14, 0.34, 0.54, 0.74], span: 0.13, offsetsY: [-8, 1.5], height: 6.5 };

function getProtrusionBounds(input: CheckInput, layout: DiagramLayout, end: DeviceEnd): Bounds {
  const { device, pointsPerMm } = layout;
  const side = getRackSide(end, input.isReversed);
  const lengthMm = end === 'face' ? input.frontProtrusionMm : input.rearProtrusionMm;
  const startX = getEdgeX(device, side);
  const endX = startX + OUTWARD_DIRECTIONS[side] * lengthMm * pointsPerMm;
  const insets = PROTRUSION_INSETS[end];
  return createBounds(startX, endX, device.top + insets.top, device.bottom - insets.bottom);
}

function buildProtrusionShapes(bounds: Bounds, palette: DiagramPalette): Shape[] {
  return bounds.right > bounds.left ? createBox(bounds, palette.protrusion) : [];
}

/** Builds the vents on the top cover, next to the face. */
function buildVentShapes(layout: DiagramLayout, palette: DiagramPalette): Shape[] {
  const { left, top, right } = layout.device;
  const lines = VENT.distances
    .filter(distance => distance + VENT.endInset <= right - left)
    .map(distance => getXFromFace(layout, distance))
    .map(x => [projectPoint(x, top, VENT.near), projectPoint(x, top, VENT.far)]);
  const style = { color: palette.deviceDetail, width: VENT.width, hasRoundCaps: true };
  return lines.length > 0 ? [createStroke(lines, style)] : [];
}

function buildPortShapes(bezel: Bounds, palette: DiagramPalette): Shape[] {
  return PORT.offsetsY.flatMap(offsetY => {
    const top = getCenter(bezel).y + offsetY;
    return PORT.fractions.map(fraction => {
      const port = getEndFace(bezel.right, top, top + PORT.height, fraction, fraction + PORT.span);
      return createPolygon(port, palette.onDevice);
    });
  });
}

export function buildDeviceShapes(
  input: CheckInput,
  layout: DiagramLayout,
  palette: DiagramPalette,
): Shape[] {
  const bezel = getProtrusionBounds(input, layout, 'face');
  const handle = getProtrusionBounds(input, layout, 'back');
  // The projection shows the rear end of each box, so boxes are ordered front to rear, and the
  // ports on the face are visible only on a reversed device.
  return [
    ...buildProtrusionShapes(input.isReversed ? handle : bezel, palette),
    ...createBox(layout.device, palette.device),
    ...buildVentShapes(layout, palette),
    ...buildProtrusionShapes(input.isReversed ? bezel : handle, palette),
    ...(input.isReversed ? buildPortShapes(bezel, palette) : []),
  ];
}

import type { RackSide } from '../fit/schemas';
import { createLabel } from './createLabel';
import { OUTWARD_DIRECTIONS } from './diagramLayout';
import type { Point, SceneOptions, Shape } from './scene';
import { createPolygon } from './shapes';
import { createText } from './textShapes';

const ARROW = { length: 6, halfHeight: 4, gap: 4 };

/** Builds the label on the side of a device that points to its face. The arrow ends at `tip`. */
export function buildFaceMarker(
  tip: Point,
  faceSide: RackSide,
  options: SceneOptions,
): { width: number; shapes: Shape[] } {
  const color = options.palette.onDevice;
  const label = createLabel(options, options.t('diagram.deviceFace'), 'strong', color);
  const direction = OUTWARD_DIRECTIONS[faceSide];
  const baseX = tip.x - direction * ARROW.length;
  const labelX = baseX - direction * (ARROW.gap + label.width / 2);
  const arrow = [
    tip,
    { x: baseX, y: tip.y - ARROW.halfHeight },
    { x: baseX, y: tip.y + ARROW.halfHeight },
  ];
  return {
    width: label.width + ARROW.gap + ARROW.length,
    shapes: [createPolygon(arrow, color), createText(label, labelX, tip.y, 'center')],
  };
}

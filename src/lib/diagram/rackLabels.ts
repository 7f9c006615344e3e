import type { CheckInput } from '../fit/schemas';
import { formatLength } from '../length/formatLength';
import { createLabel } from './createLabel';
import type { DiagramLayout } from './diagramLayout';
import { createDimension } from './dimensionShapes';
import { LABEL_GAP, separateLabels } from './labelPositions';
import type { SceneOptions, Shape } from './scene';
import { getCenter } from './shapes';
import { createText } from './textShapes';

const RAIL_ROW_Y = 170;
const DEPTH_ROW_Y = 186;

/** Builds the row below the rack: F, R, and the rail spacing if it fits between them. */
export function buildRailLabels(
  { frontRailMm, rearRailMm }: CheckInput,
  { rails }: DiagramLayout,
  options: SceneOptions,
): Shape[] {
  const { palette, t } = options;
  const front = createLabel(options, `F ${formatLength(frontRailMm)}`, 'strong', palette.label);
  const rear = createLabel(options, `R ${formatLength(rearRailMm)}`, 'strong', palette.label);
  const spacingText = `${t('fit.railSpacing')} ${formatLength(rearRailMm - frontRailMm)}`;
  const spacing = createLabel(options, spacingText, 'plain', palette.mutedLabel);

  const [frontX, rearX] = separateLabels(
    { centerX: getCenter(rails.front).x, width: front.width },
    { centerX: getCenter(rails.rear).x, width: rear.width },
    options.width,
  );
  const shapes = [
    createText(front, frontX, RAIL_ROW_Y, 'center'),
    createText(rear, rearX, RAIL_ROW_Y, 'center'),
  ];
  const gapLeft = frontX + front.width / 2 + LABEL_GAP;
  const gapRight = rearX - rear.width / 2 - LABEL_GAP;
  if (spacing.width <= gapRight - gapLeft) {
    shapes.push(createText(spacing, (gapLeft + gapRight) / 2, RAIL_ROW_Y, 'center'));
  }
  return shapes;
}

export function buildDepthDimension(
  { rackDepthMm }: CheckInput,
  { rack }: DiagramLayout,
  options: SceneOptions,
): Shape[] {
  const { palette, width } = options;
  return createDimension(
    { left: rack.left, right: rack.right, y: DEPTH_ROW_Y, color: palette.dimension },
    createLabel(options, `D ${formatLength(rackDepthMm)}`, 'strong', palette.label),
    width,
  );
}

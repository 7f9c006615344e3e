import { getSideResult, type CheckResult } from '../fit/computeFit';
import type { RackSide } from '../fit/schemas';
import { formatClearance } from '../length/formatLength';
import { createLabel } from './createLabel';
import { OUTWARD_DIRECTIONS, type DiagramLayout } from './diagramLayout';
import { LABEL_GAP, separateLabels, type LabelSpan } from './labelPositions';
import { projectPoint } from './oblique';
import type { Point, SceneOptions, Shape, TextRun } from './scene';
import { getCenter } from './shapes';
import { createPillWithLeader, createText, getPillWidth } from './textShapes';

const CLEARANCE_ROW_Y = 19;

/** A clearance pill with the name of its side next to it. */
interface ClearanceLabel extends LabelSpan {
  side: RackSide;
  /** The center of the top of the zone. */
  target: Point;
  color: string;
  value: TextRun;
  heading: TextRun;
}

function measureClearanceLabel(
  result: CheckResult,
  layout: DiagramLayout,
  side: RackSide,
  options: SceneOptions,
): ClearanceLabel {
  const { palette, t } = options;
  const { clearanceMm, state } = getSideResult(result, side);
  const valueText = `${formatClearance(clearanceMm)} mm`;
  const value = createLabel(options, valueText, 'value', palette.onZone[state]);
  const heading = createLabel(options, t(`diagram.side.${side}`), 'heading', palette.mutedLabel);

  const zone = layout.zones[side];
  const target = projectPoint(getCenter(zone).x, zone.top, 0.5);
  const headingWidth = LABEL_GAP + heading.width;
  const centerX = target.x - (OUTWARD_DIRECTIONS[side] * headingWidth) / 2;
  const width = getPillWidth(value) + headingWidth;
  return { side, target, color: palette.zone[state], value, heading, centerX, width };
}

function buildClearanceLabel(label: ClearanceLabel, centerX: number): Shape[] {
  const { side, target, color, value, heading, width } = label;
  const direction = OUTWARD_DIRECTIONS[side];
  const pillWidth = getPillWidth(value);
  const pillX = centerX + (direction * (width - pillWidth)) / 2;
  const headingX = centerX - (direction * (width - heading.width)) / 2;

  return [
    ...createPillWithLeader(value, { x: pillX, y: CLEARANCE_ROW_Y }, target, { fill: color }),
    createText(heading, headingX, CLEARANCE_ROW_Y, 'center'),
  ];
}

/** Builds the row above the rack: each clearance, with a leader line to the top of its zone. */
export function buildClearanceLabels(
  result: CheckResult,
  layout: DiagramLayout,
  options: SceneOptions,
): Shape[] {
  const front = measureClearanceLabel(result, layout, 'front', options);
  const rear = measureClearanceLabel(result, layout, 'rear', options);
  const [frontX, rearX] = separateLabels(front, rear, options.width);
  return [...buildClearanceLabel(front, frontX), ...buildClearanceLabel(rear, rearX)];
}

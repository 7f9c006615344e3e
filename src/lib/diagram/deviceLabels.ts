import type { CheckInput } from '../fit/schemas';
import { formatLength } from '../length/formatLength';
import { createLabel } from './createLabel';
import { getXFromFace, OUTWARD_DIRECTIONS, type DiagramLayout } from './diagramLayout';
import { buildFaceMarker } from './faceMarker';
import { clampLabelCenter, LABEL_GAP, separateLabels, type LabelSpan } from './labelPositions';
import { BRACKET_LENGTH } from './mountingShapes';
import { projectPoint } from './oblique';
import type { Point, SceneOptions, Shape, TextRun } from './scene';
import { getCenter } from './shapes';
import { createPillWithLeader, createText, getPillWidth } from './textShapes';

const CALLOUT = { centerY: 58, targetFraction: 0.2 };

/** A label above the device, with a leader line to `target` on the top cover. */
interface Callout extends LabelSpan {
  label: TextRun;
  target: Point;
}

/** Returns the widest span of the device side that no rail, bracket or overrun covers. */
function findWidestUncoveredSpan(input: CheckInput, layout: DiagramLayout): LabelSpan {
  const { device, rack, rails } = layout;
  const bracketEndX = getXFromFace(
    layout,
    input.mounting.type === 'singleRail' ? BRACKET_LENGTH : 0,
  );
  const minX = Math.max(input.isReversed ? device.left : bracketEndX, rack.left);
  const maxX = Math.min(input.isReversed ? bracketEndX : device.right, rack.right);
  const clipSpan = (startX: number, endX: number): LabelSpan => {
    const left = Math.max(startX, minX);
    const right = Math.min(endX, maxX);
    return { centerX: (left + right) / 2, width: right - left };
  };

  return [
    clipSpan(minX, rails.front.left),
    clipSpan(rails.front.right, rails.rear.left),
    clipSpan(rails.rear.right, maxX),
  ].reduce((widest, span) => (span.width > widest.width ? span : widest));
}

function measureCallout(
  text: string,
  nearX: number,
  { device, faceSide }: DiagramLayout,
  options: SceneOptions,
): Callout {
  const label = createLabel(options, text, 'strong', options.palette.label);
  const target = projectPoint(nearX, device.top, CALLOUT.targetFraction);
  const width = getPillWidth(label);
  // The pill extends away from the face, so that it does not cover the zone beside the face.
  const centerX = target.x - OUTWARD_DIRECTIONS[faceSide] * (width / 2 - LABEL_GAP);
  return { label, target, centerX, width };
}

function buildCallout(
  { label, target }: Callout,
  pillX: number,
  { palette }: SceneOptions,
): Shape[] {
  const colors = { fill: palette.background, border: palette.dimension };
  return createPillWithLeader(label, { x: pillX, y: CALLOUT.centerY }, target, colors);
}

function buildCallouts([first, second]: Callout[], options: SceneOptions): Shape[] {
  if (!first) return [];
  if (!second) return buildCallout(first, clampLabelCenter(first, options.width), options);
  const [firstX, secondX] = separateLabels(first, second, options.width);
  return [...buildCallout(first, firstX, options), ...buildCallout(second, secondX, options)];
}

/**
 * Builds the depth label and, for a reversed device, the label of its face. Each is on the side of
 * the device if it fits there, and is otherwise a callout.
 */
export function buildDeviceLabels(
  input: CheckInput,
  layout: DiagramLayout,
  options: SceneOptions,
): Shape[] {
  const { palette, t } = options;
  const center = getCenter(layout.device);
  const span = findWidestUncoveredSpan(input, layout);
  const depthText = `L ${formatLength(input.deviceDepthMm)}`;
  const depthLabel = createLabel(options, depthText, 'value', palette.onDevice);
  const freeWidth = span.width - depthLabel.width - LABEL_GAP;

  const shapes: Shape[] = [];
  const callouts = freeWidth < 0 ? [measureCallout(depthText, center.x, layout, options)] : [];
  let depthX = span.centerX;

  if (input.isReversed) {
    const tip = { x: span.centerX + span.width / 2 - LABEL_GAP, y: center.y };
    const marker = buildFaceMarker(tip, layout.faceSide, options);
    const markerWidth = marker.width + 2 * LABEL_GAP;
    if (markerWidth <= freeWidth) {
      shapes.push(...marker.shapes);
      depthX -= markerWidth / 2;
    } else {
      callouts.push(measureCallout(t('diagram.deviceFace'), layout.device.right, layout, options));
    }
  }
  if (freeWidth >= 0) shapes.push(createText(depthLabel, depthX, center.y, 'center'));
  return [...shapes, ...buildCallouts(callouts, options)];
}

import type { CheckInput } from '../fit/schemas';
import { formatLength } from '../length/formatLength';
import { createLabel } from './createLabel';
import { getXFromFace, type DiagramLayout } from './diagramLayout';
import { clampLabelCenter, LABEL_GAP, separateLabels, type LabelSpan } from './labelPositions';
import { BRACKET_LENGTH } from './mountingShapes';
import { projectPoint } from './oblique';
import type { SceneOptions, Shape, TextRun } from './scene';
import { createCircle, createSegment, createStroke, getCenter } from './shapes';
import { createPill, createText, getPillWidth } from './textShapes';

const CALLOUT = { centerY: 58, lineWidth: 1, dotRadius: 1.75 };

/** A label above the device. `centerX` is the point of the top cover that it refers to. */
interface Callout extends LabelSpan {
  label: TextRun;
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

function measureCallout(text: string, nearX: number, options: SceneOptions): Callout {
  const label = createLabel(options, text, 'strong', options.palette.label);
  return { label, centerX: projectPoint(nearX, 0, 0.5).x, width: getPillWidth(label) };
}

function buildCallout(
  { label, centerX }: Callout,
  pillX: number,
  { device }: DiagramLayout,
  { palette }: SceneOptions,
): Shape[] {
  const dotY = projectPoint(0, device.top, 0.5).y;
  const leader = createSegment(pillX, CALLOUT.centerY, centerX, dotY);
  const color = palette.dimension;
  return [
    createStroke([leader], { color, width: CALLOUT.lineWidth }),
    createCircle(centerX, dotY, CALLOUT.dotRadius, color),
    ...createPill(label, pillX, CALLOUT.centerY, { fill: palette.background, border: color }),
  ];
}

/**
 * Builds the depth label, on the device if it fits there and otherwise above it, and a callout on
 * the face of a reversed device.
 */
export function buildDeviceLabels(
  input: CheckInput,
  layout: DiagramLayout,
  options: SceneOptions,
): Shape[] {
  const { palette, t, width } = options;
  const center = getCenter(layout.device);
  const depthText = `L ${formatLength(input.deviceDepthMm)}`;
  const depthLabel = createLabel(options, depthText, 'value', palette.onDevice);
  const span = findWidestUncoveredSpan(input, layout);

  const shapes: Shape[] = [];
  const callouts: Callout[] = [];
  if (depthLabel.width + LABEL_GAP <= span.width) {
    shapes.push(createText(depthLabel, span.centerX, center.y, 'center'));
  } else {
    callouts.push(measureCallout(depthText, center.x, options));
  }
  if (input.isReversed) {
    callouts.push(measureCallout(t('diagram.deviceFace'), layout.device.right, options));
  }

  const [first, second] = callouts;
  if (first && second) {
    const [firstX, secondX] = separateLabels(first, second, width);
    shapes.push(...buildCallout(first, firstX, layout, options));
    shapes.push(...buildCallout(second, secondX, layout, options));
  } else if (first) {
    shapes.push(...buildCallout(first, clampLabelCenter(first, width), layout, options));
  }
  return shapes;
}

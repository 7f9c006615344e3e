import { getRackSide } from '../fit/cableSides';
import type { CheckResult } from '../fit/computeFit';
import type { CheckInput } from '../fit/schemas';
import { clampValue } from '../length/lengthRange';
import type { DiagramPalette } from '../theme/diagramPalettes';
import { getEdgeX, getXFromFace, RAIL_WIDTH, type DiagramLayout } from './diagramLayout';
import type { Bounds, Shape } from './scene';
import {
  createBounds,
  createCircle,
  createRect,
  createSegment,
  createStroke,
  getCenter,
  getRectOutline,
  inflateBounds,
} from './shapes';

export const BRACKET_LENGTH = 19;
const BRACKET = { height: 22, flangeWidth: 2.5, flangeHeight: 40, screwOffsetsY: [-5.5, 5.5] };
const KIT = { outerHeight: 7, innerHeight: 4, outerFraction: 0.6, endLength: 8, endHeight: 12 };
const ARM = { height: 11, linkLength: 7, lineWidth: 1.5 };
const CORNER_RADIUS = 1.5;
const SCREW_RADIUS = 1.4;

/** Returns the bounds from `start` to `end`, which are distances from the device face. */
function getPartBounds(
  layout: DiagramLayout,
  [start, end]: [number, number],
  height: number,
  centerY = layout.device.bottom,
): Bounds {
  const top = centerY - height / 2;
  return createBounds(getXFromFace(layout, start), getXFromFace(layout, end), top, top + height);
}

/** Builds the L-shaped mounting bracket that holds a device on one rail. */
function buildBracketShapes(layout: DiagramLayout, palette: DiagramPalette): Shape[] {
  const { device } = layout;
  const { y } = getCenter(device);
  const length = clampValue(device.right - device.left, RAIL_WIDTH, BRACKET_LENGTH);
  const plate = getPartBounds(layout, [0, length], BRACKET.height, y);
  const flange = getPartBounds(layout, [-BRACKET.flangeWidth, 0], BRACKET.flangeHeight, y);
  const screwX = getXFromFace(layout, Math.max(length - RAIL_WIDTH, RAIL_WIDTH / 2));
  return [
    createRect(plate, palette.mounting, CORNER_RADIUS),
    createRect(flange, palette.mounting, CORNER_RADIUS),
    ...BRACKET.screwOffsetsY.map(offsetY =>
      createCircle(screwX, y + offsetY, SCREW_RADIUS, palette.background),
    ),
  ];
}

/** Builds the telescopic slide along the lower edge of the device, with a fitting at each end. */
function buildSlideShapes(layout: DiagramLayout, color: string, screwColor: string): Shape[] {
  const { kitLength } = layout;
  const endLength = Math.min(KIT.endLength, kitLength);
  const fittings = [
    getPartBounds(layout, [0, endLength], KIT.endHeight),
    getPartBounds(layout, [kitLength - endLength, kitLength], KIT.endHeight),
  ];
  const members = [
    getPartBounds(layout, [0, kitLength], KIT.innerHeight),
    getPartBounds(layout, [0, kitLength * KIT.outerFraction], KIT.outerHeight),
  ];
  return [
    ...[...members, ...fittings].map(bounds => createRect(bounds, color, CORNER_RADIUS)),
    ...fittings.map(getCenter).map(({ x, y }) => createCircle(x, y, SCREW_RADIUS, screwColor)),
  ];
}

/** Builds the kit beyond the slide: a bar along the device, then the folded cable arm. */
function buildCableArmShapes(layout: DiagramLayout, kitDepth: number, color: string): Shape[] {
  const { device, kitLength } = layout;
  if (kitDepth <= kitLength) return [];

  const armStart = Math.max(kitLength, device.right - device.left);
  const linkCount = Math.floor((kitDepth - armStart) / ARM.linkLength);
  const barEnd = linkCount > 0 ? armStart : kitDepth;
  const bar = createRect(getPartBounds(layout, [kitLength, barEnd], KIT.innerHeight), color);
  if (linkCount <= 0) return [bar];

  const outerBounds = getPartBounds(layout, [armStart, kitDepth], ARM.height);
  const arm = inflateBounds(outerBounds, -ARM.lineWidth / 2);
  const links = Array.from({ length: linkCount + 1 }, (_, index) => ({
    x: arm.left + ((arm.right - arm.left) * index) / linkCount,
    y: index % 2 === 0 ? arm.bottom : arm.top,
  }));
  const style = { color, width: ARM.lineWidth, hasRoundCaps: true };
  return [bar, createStroke([getRectOutline(arm), links], style)];
}

/** Builds a dashed line from the end of a kit that is too short to the rail that it misses. */
function buildKitGapShape(input: CheckInput, layout: DiagramLayout, color: string): Shape {
  const side = getRackSide('back', input.isReversed);
  const kitEndX = getXFromFace(layout, layout.kitLength);
  const y = layout.device.bottom;
  const gap = createSegment(kitEndX, y, getEdgeX(layout.rails[side], side), y);
  return createStroke([gap], { color, width: ARM.lineWidth, dash: [3, 2] });
}

export function buildMountingShapes(
  input: CheckInput,
  { spacingViolation }: CheckResult,
  layout: DiagramLayout,
  palette: DiagramPalette,
): Shape[] {
  const { mounting } = input;
  if (mounting.type === 'bothRails') return [];
  if (mounting.type === 'singleRail') return buildBracketShapes(layout, palette);

  const kitDepth = (mounting.kitDepthMm ?? 0) * layout.pointsPerMm;
  const slideColor = spacingViolation ? palette.zone.NG : palette.mounting;
  const hasGap = spacingViolation?.type === 'aboveKitRange';
  return [
    ...buildCableArmShapes(layout, kitDepth, palette.nearRail),
    ...(hasGap ? [buildKitGapShape(input, layout, slideColor)] : []),
    ...buildSlideShapes(layout, slideColor, palette.background),
  ];
}

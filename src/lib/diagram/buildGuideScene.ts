import { getRackSide } from '../fit/cableSides';
import { RACK_SIDES, type RackSide } from '../fit/schemas';
import { createLabel } from './createLabel';
import {
  getEdgeX,
  getRailBounds,
  getXFromFace,
  OUTWARD_DIRECTIONS,
  RAIL_WIDTH,
} from './diagramLayout';
import { createDimension } from './dimensionShapes';
import { buildFaceMarker } from './faceMarker';
import {
  createExtensionLines,
  createGuideDevice,
  GUIDE_CORNER_RADIUS,
  GUIDE_DOOR_WIDTH,
  GUIDE_PADDING,
} from './guideShapes';
import { LABEL_GAP } from './labelPositions';
import { buildRailShapes } from './rackShapes';
import type { Bounds, Scene, SceneOptions, Shape } from './scene';
import { createBounds, createRect, createSegment, createStroke, getRectOutline } from './shapes';
import { createText, type TextAlignment } from './textShapes';

const GUIDE_HEIGHT = 222;

const DOOR_LABEL_Y = 18;
const DOOR_OVERHANG = 2;
const RACK_TOP = 32;
const RACK_BOTTOM = 145;
const DEVICE_CENTER_Y = 100;
const PART_HEIGHTS = { device: 32, bezel: 24, handle: 14 };
const DIMENSION_ROWS_Y = { device: 66, frontRail: 161, rearRail: 182, rackDepth: 203 };
/** Lengths as fractions of the rack's depth. The rails are measured from the door at the face. */
const FRACTIONS = { faceRail: 0.21, backRail: 0.74, device: 0.61, protrusion: 0.12 };
const EDGE_ALIGNMENTS: Record<RackSide, TextAlignment> = { front: 'left', rear: 'right' };

interface GuideLayout {
  faceSide: RackSide;
  rack: Bounds;
  rails: Record<RackSide, Bounds>;
  device: Bounds;
  bezel: Bounds;
  handle: Bounds;
}

export interface GuideOptions extends SceneOptions {
  isReversed: boolean;
}

function computeGuideLayout({ width, isReversed }: GuideOptions): GuideLayout {
  const inset = GUIDE_PADDING + GUIDE_DOOR_WIDTH;
  const rack = createBounds(inset, width - inset, RACK_TOP, RACK_BOTTOM);
  const faceSide = getRackSide('face', isReversed);
  const toX = (fraction: number): number =>
    getEdgeX(rack, faceSide) - OUTWARD_DIRECTIONS[faceSide] * (rack.right - rack.left) * fraction;
  const getPartBounds = (start: number, length: number, height: number): Bounds => {
    const top = DEVICE_CENTER_Y - height / 2;
    return createBounds(toX(start), toX(start + length), top, top + height);
  };
  const { faceRail, backRail, device, protrusion } = FRACTIONS;
  const railSpan = getPartBounds(faceRail, backRail - faceRail, 0);

  return {
    faceSide,
    rack,
    rails: getRailBounds(railSpan.left, railSpan.right, rack),
    device: getPartBounds(faceRail, device, PART_HEIGHTS.device),
    bezel: getPartBounds(faceRail - protrusion, protrusion, PART_HEIGHTS.bezel),
    handle: getPartBounds(faceRail + device, protrusion, PART_HEIGHTS.handle),
  };
}

function buildDoorShapes(rack: Bounds, side: RackSide, options: SceneOptions): Shape[] {
  const { palette, t } = options;
  const innerX = getEdgeX(rack, side);
  const outerX = innerX + OUTWARD_DIRECTIONS[side] * GUIDE_DOOR_WIDTH;
  const door = createBounds(innerX, outerX, rack.top - DOOR_OVERHANG, rack.bottom + DOOR_OVERHANG);
  const label = createLabel(options, t(`diagram.door.${side}`), 'plain', palette.mutedLabel);
  return [
    createRect(door, palette.door, GUIDE_CORNER_RADIUS),
    createText(label, outerX, DOOR_LABEL_Y, EDGE_ALIGNMENTS[side]),
  ];
}

function buildExtensionLines(layout: GuideLayout, { palette }: SceneOptions): Shape {
  const { rack, rails, bezel, handle } = layout;
  const rowsY = DIMENSION_ROWS_Y;
  const deviceLines = [bezel, handle].flatMap(({ left, top, right }) =>
    [left, right].map(x => createSegment(x, rowsY.device, x, top)),
  );
  const rackLines = [
    { x: rack.left, y: rowsY.rackDepth },
    { x: rails.front.left, y: rowsY.frontRail },
    { x: rails.rear.right, y: rowsY.rearRail },
    { x: rack.right, y: rowsY.rackDepth },
  ].map(({ x, y }) => createSegment(x, y, x, rack.bottom));
  return createExtensionLines([...deviceLines, ...rackLines], palette);
}

function buildDimensions(layout: GuideLayout, options: SceneOptions): Shape[] {
  const { rack, rails, device, bezel, handle } = layout;
  const rowsY = DIMENSION_ROWS_Y;
  const color = options.palette.accent;
  return [
    { symbol: 'Pf', left: bezel.left, right: bezel.right, y: rowsY.device },
    { symbol: 'L', left: device.left, right: device.right, y: rowsY.device },
    { symbol: 'Pr', left: handle.left, right: handle.right, y: rowsY.device },
    { symbol: 'F', left: rack.left, right: rails.front.left, y: rowsY.frontRail },
    { symbol: 'R', left: rack.left, right: rails.rear.right, y: rowsY.rearRail },
    { symbol: 'D', left: rack.left, right: rack.right, y: rowsY.rackDepth },
  ].flatMap(({ symbol, ...span }) => {
    const label = createLabel(options, symbol, 'value', color);
    return createDimension({ ...span, color }, label, options.width);
  });
}

/** Builds the side view that shows where each of the six dimensions starts and ends. */
export function buildGuideScene(options: GuideOptions): Scene {
  const { width, palette } = options;
  const layout = computeGuideLayout(options);
  const { faceSide, rack, rails, device, bezel, handle } = layout;
  const markerTip = { x: getXFromFace(layout, RAIL_WIDTH + LABEL_GAP), y: DEVICE_CENTER_Y };

  return {
    width,
    height: GUIDE_HEIGHT,
    shapes: [
      createRect(rack, palette.wall),
      createStroke([getRectOutline(rack)], { color: palette.frame, width: 1 }),
      buildExtensionLines(layout, options),
      ...RACK_SIDES.flatMap(side => buildDoorShapes(rack, side, options)),
      createRect(bezel, palette.protrusion.side, GUIDE_CORNER_RADIUS),
      createRect(handle, palette.protrusion.side, GUIDE_CORNER_RADIUS),
      createGuideDevice(device, palette),
      ...buildRailShapes([rails.front, rails.rear], palette.nearRail, palette.background),
      ...buildFaceMarker(markerTip, faceSide, options).shapes,
      ...buildDimensions(layout, options),
    ],
  };
}

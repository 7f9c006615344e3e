import { createLabel } from './createLabel';
import { createDimensionLine } from './dimensionShapes';
import {
  createExtensionLines,
  createGuideDevice,
  GUIDE_CORNER_RADIUS,
  GUIDE_PADDING,
} from './guideShapes';
import type { Scene, SceneOptions, Shape } from './scene';
import {
  createBounds,
  createCircle,
  createPolygon,
  createRect,
  createSegment,
  createStroke,
  getCenter,
  getQuarterArc,
} from './shapes';
import { createText } from './textShapes';

const CABLE_GUIDE_HEIGHT = 158;

const LABEL_Y = 20;
const DIMENSION_Y = 35;
const CABLE = { centerY: 66, width: 6, bendRadius: 72, bottom: 146 };
const CONNECTOR = { length: 126, transceiverLength: 28, bootLength: 36, height: 20 };
const DEVICE = { maxLength: 130, height: 44 };

function buildLabeledDimension(
  text: string,
  left: number,
  right: number,
  options: SceneOptions,
): Shape[] {
  const color = options.palette.accent;
  return [
    createDimensionLine({ left, right, y: DIMENSION_Y, color }),
    createText(createLabel(options, text, 'value', color), (left + right) / 2, LABEL_Y, 'center'),
  ];
}

/** Builds the three parts that the connector length includes: transceiver, plug and boot. */
function buildConnectorShapes(left: number, right: number, { palette }: SceneOptions): Shape[] {
  const top = CABLE.centerY - CONNECTOR.height / 2;
  const bottom = top + CONNECTOR.height;
  const plugLeft = left + CONNECTOR.transceiverLength;
  const bootLeft = right - CONNECTOR.bootLength;
  const boot = [
    { x: bootLeft, y: CABLE.centerY - CONNECTOR.height / 3 },
    { x: right, y: CABLE.centerY - CONNECTOR.height / 4 },
    { x: right, y: CABLE.centerY + CONNECTOR.height / 4 },
    { x: bootLeft, y: CABLE.centerY + CONNECTOR.height / 3 },
  ];
  const transceiver = createBounds(
    left,
    plugLeft,
    top + GUIDE_CORNER_RADIUS,
    bottom - GUIDE_CORNER_RADIUS,
  );
  const plug = createBounds(plugLeft, bootLeft, top, bottom);
  return [
    createRect(transceiver, palette.protrusion.top),
    createPolygon(boot, palette.cable.fiber),
    createRect(plug, palette.cable.fiber, GUIDE_CORNER_RADIUS),
  ];
}

/** Builds the close-up of a cable that dimensions its connector length and bend radius. */
export function buildCableGuideScene(options: SceneOptions): Scene {
  const { width, palette, t } = options;
  const cableLength = CONNECTOR.length + CABLE.bendRadius;
  const deviceLength = Math.min(DEVICE.maxLength, width - 2 * GUIDE_PADDING - cableLength);
  const deviceLeft = (width - deviceLength - cableLength) / 2;
  const deviceTop = CABLE.centerY - DEVICE.height / 2;
  const device = createBounds(
    deviceLeft,
    deviceLeft + deviceLength,
    deviceTop,
    deviceTop + DEVICE.height,
  );
  const deviceLabel = createLabel(options, t('fields.section.device'), 'strong', palette.onDevice);

  const bendX = device.right + CONNECTOR.length;
  const outerX = bendX + CABLE.bendRadius;
  const dropX = outerX - CABLE.width / 2;
  const bendCenterY = CABLE.centerY + dropX - bendX;
  const arc = getQuarterArc({ x: bendX, y: CABLE.centerY }, { x: dropX, y: bendCenterY });
  const cable = [{ x: device.right, y: CABLE.centerY }, ...arc, { x: dropX, y: CABLE.bottom }];
  const extensionLines = [
    createSegment(device.right, DIMENSION_Y, device.right, device.top),
    createSegment(bendX, DIMENSION_Y, bendX, bendCenterY),
    createSegment(outerX, DIMENSION_Y, outerX, bendCenterY),
    createSegment(bendX, bendCenterY, outerX, bendCenterY),
  ];

  return {
    width,
    height: CABLE_GUIDE_HEIGHT,
    shapes: [
      createExtensionLines(extensionLines, palette),
      createCircle(bendX, bendCenterY, GUIDE_CORNER_RADIUS, palette.accent),
      createStroke([cable], { color: palette.cable.fiber, width: CABLE.width }),
      ...buildConnectorShapes(device.right, bendX, options),
      createGuideDevice(device, palette),
      createText(deviceLabel, getCenter(device).x, CABLE.centerY, 'center'),
      ...buildLabeledDimension(t('fields.label.connectorLengthMm'), device.right, bendX, options),
      ...buildLabeledDimension(t('fields.label.bendRadiusMm'), bendX, outerX, options),
    ],
  };
}

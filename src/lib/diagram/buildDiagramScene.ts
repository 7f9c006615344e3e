import type { CheckResult } from '../fit/computeFit';
import type { CheckInput } from '../fit/schemas';
import { buildCableShapes } from './cableShapes';
import { buildClearanceLabels } from './clearanceLabels';
import { buildDeviceLabels } from './deviceLabels';
import { buildDeviceShapes } from './deviceShapes';
import { computeDiagramLayout } from './diagramLayout';
import { buildMountingShapes } from './mountingShapes';
import { buildNoteLabels } from './noteLabels';
import { buildDepthDimension, buildRailLabels } from './rackLabels';
import { buildFarRackShapes, buildNearRackShapes } from './rackShapes';
import type { Scene, SceneOptions } from './scene';
import { buildZoneShapes } from './zoneShapes';

export const DIAGRAM_HEIGHT = 196;

export interface DiagramOptions extends SceneOptions {
  input: CheckInput;
  result: CheckResult;
}

/** Builds the cross-section of the rack, front on the left, for a `width` of 296 or more. */
export function buildDiagramScene(options: DiagramOptions): Scene {
  const { input, result, width, palette } = options;
  const layout = computeDiagramLayout(input, result, width);

  return {
    width,
    height: DIAGRAM_HEIGHT,
    shapes: [
      ...buildFarRackShapes(layout, palette),
      ...buildZoneShapes(layout, 'front', result.frontState, palette),
      ...buildDeviceShapes(input, layout, palette),
      ...buildZoneShapes(layout, 'rear', result.rearState, palette),
      ...buildNearRackShapes(layout, palette),
      ...buildMountingShapes(input, result, layout, palette),
      ...buildCableShapes(input, layout, 'front', palette),
      ...buildCableShapes(input, layout, 'rear', palette),
      ...buildClearanceLabels(result, layout, options),
      ...buildDeviceLabels(input, layout, options),
      ...buildRailLabels(input, layout, options),
      ...buildDepthDimension(input, layout, options),
      ...buildNoteLabels(input, result, layout, options),
    ],
  };
}

import * as v from 'valibot';

import type { LengthRange } from '../length/lengthRange';
import { toMillimeters, toTenths } from '../length/tenths';

export const LENGTH_LIMITS = {
  rackDepth: { minMm: 100, maxMm: 1500 },
  railPosition: { minMm: 0, maxMm: 1500 },
  deviceDepth: { minMm: 1, maxMm: 1500 },
  protrusion: { minMm: 0, maxMm: 300 },
  cable: { minMm: 0, maxMm: 300 },
  railKit: { minMm: 1, maxMm: 1500 },
} satisfies Record<string, LengthRange>;

export const MAX_CABLE_COUNT = 20;
export const MARGIN_PRESETS_MM = [0, 5, 10, 20] as const;
export const CABLE_KINDS = ['power', 'fiber', 'dac', 'aoc', 'lan'] as const;
export const RACK_SIDES = ['front', 'rear'] as const;
export const MOUNTING_TYPES = ['bothRails', 'railKit', 'singleRail'] as const;

function createLengthSchema({ minMm, maxMm }: LengthRange): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.minValue(minMm),
    v.maxValue(maxMm),
    // v.multipleOf(0.1) rejects most valid values because 0.1 has no exact binary representation.
    v.check(valueMm => toMillimeters(toTenths(valueMm)) === valueMm),
  );
}

export const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(64), v.excludes('\0'));
export const marginSchema = v.picklist(MARGIN_PRESETS_MM);

const cableSchema = v.object({
  id: idSchema,
  kind: v.picklist(CABLE_KINDS),
  connectorLengthMm: createLengthSchema(LENGTH_LIMITS.cable),
  bendRadiusMm: createLengthSchema(LENGTH_LIMITS.cable),
  isSideSwapped: v.boolean(),
});

const mountingSchema = v.pipe(
  v.variant('type', [
    v.object({ type: v.literal('bothRails') }),
    v.object({
      type: v.literal('railKit'),
      minSpacingMm: createLengthSchema(LENGTH_LIMITS.railKit),
      maxSpacingMm: createLengthSchema(LENGTH_LIMITS.railKit),
      kitDepthMm: v.optional(createLengthSchema(LENGTH_LIMITS.railKit)),
    }),
    v.object({ type: v.literal('singleRail') }),
  ]),
  v.check(
    mounting => mounting.type !== 'railKit' || mounting.minSpacingMm <= mounting.maxSpacingMm,
  ),
);

export const deviceGeometrySchema = v.object({
  depthMm: createLengthSchema(LENGTH_LIMITS.deviceDepth),
  frontProtrusionMm: createLengthSchema(LENGTH_LIMITS.protrusion),
  rearProtrusionMm: createLengthSchema(LENGTH_LIMITS.protrusion),
  cables: v.pipe(v.array(cableSchema), v.maxLength(MAX_CABLE_COUNT)),
  mounting: mountingSchema,
  isReversed: v.boolean(),
});

const rackSchema = v.object({
  rackDepthMm: createLengthSchema(LENGTH_LIMITS.rackDepth),
  frontRailMm: createLengthSchema(LENGTH_LIMITS.railPosition),
  rearRailMm: createLengthSchema(LENGTH_LIMITS.railPosition),
  marginMm: marginSchema,
});

export const checkInputSchema = v.pipe(
  v.object({
    ...rackSchema.entries,
    ...v.omit(deviceGeometrySchema, ['depthMm']).entries,
    deviceDepthMm: deviceGeometrySchema.entries.depthMm,
    deviceId: v.optional(idSchema),
    deviceName: v.optional(v.string()),
  }),
  v.check(input => input.frontRailMm < input.rearRailMm && input.rearRailMm <= input.rackDepthMm),
);

export type MarginMm = v.InferOutput<typeof marginSchema>;
export type CableSpec = v.InferOutput<typeof cableSchema>;
export type CableKind = CableSpec['kind'];
export type Mounting = v.InferOutput<typeof mountingSchema>;
export type MountingType = Mounting['type'];
export type DeviceGeometry = v.InferOutput<typeof deviceGeometrySchema>;
export type Rack = v.InferOutput<typeof rackSchema>;
export type RailPositions = Pick<Rack, 'frontRailMm' | 'rearRailMm'>;
export type CheckInput = v.InferOutput<typeof checkInputSchema>;

/** A side of the rack, or the rail on that side. */
export type RackSide = (typeof RACK_SIDES)[number];

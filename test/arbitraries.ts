import fc from 'fast-check';

import { CABLE_KINDS, MARGIN_PRESETS_MM } from '../src/lib/fit/schemas';
import type { CheckInput, DeviceGeometry, Mounting, Rack } from '../src/lib/fit/schemas';

function createLengthArbitrary(minMm: number, maxMm: number) {
  return fc.integer({ min: minMm * 10, max: maxMm * 10 }).map(tenths => tenths / 10);
}

// Mostly realistic sizes, so that all three verdicts occur; sometimes the whole valid range.
const partLengthArbitrary = fc.oneof(
  { weight: 5, arbitrary: createLengthArbitrary(0, 60) },
  { weight: 1, arbitrary: createLengthArbitrary(0, 300) },
);

const cableArbitrary = fc.record({
  id: fc.uuid(),
  kind: fc.constantFrom(...CABLE_KINDS),
  connectorLengthMm: partLengthArbitrary,
  bendRadiusMm: partLengthArbitrary,
  isSideSwapped: fc.boolean(),
});

const depthArbitrary = createLengthArbitrary(1, 1500);

const mountingArbitrary: fc.Arbitrary<Mounting> = fc.oneof(
  fc.constant({ type: 'bothRails' as const }),
  fc.constant({ type: 'singleRail' as const }),
  fc
    .tuple(depthArbitrary, depthArbitrary, fc.option(depthArbitrary, { nil: undefined }))
    .map(([firstMm, secondMm, kitDepthMm]) => ({
      type: 'railKit' as const,
      minSpacingMm: Math.min(firstMm, secondMm),
      maxSpacingMm: Math.max(firstMm, secondMm),
      kitDepthMm,
    })),
);

export const deviceGeometryArbitrary: fc.Arbitrary<DeviceGeometry> = fc.record({
  depthMm: depthArbitrary,
  frontProtrusionMm: partLengthArbitrary,
  rearProtrusionMm: partLengthArbitrary,
  cables: fc.array(cableArbitrary, { maxLength: 4 }),
  mounting: mountingArbitrary,
  isReversed: fc.boolean(),
});

export const rackArbitrary: fc.Arbitrary<Rack> = fc
  .integer({ min: 1000, max: 15000 })
  .chain(depthTenths =>
    fc
      .tuple(
        fc.uniqueArray(fc.integer({ min: 0, max: depthTenths }), { minLength: 2, maxLength: 2 }),
        fc.constantFrom(...MARGIN_PRESETS_MM),
      )
      .map(([railsTenths, marginMm]) => ({
        rackDepthMm: depthTenths / 10,
        frontRailMm: Math.min(...railsTenths) / 10,
        rearRailMm: Math.max(...railsTenths) / 10,
        marginMm,
      })),
  );

export const checkInputArbitrary: fc.Arbitrary<CheckInput> = fc
  .tuple(rackArbitrary, deviceGeometryArbitrary)
  .map(([rack, { depthMm, ...geometry }]) => ({ ...rack, ...geometry, deviceDepthMm: depthMm }));

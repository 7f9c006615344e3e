import fc from 'fast-check';

import { checkInputArbitrary } from '../../../test/arbitraries';
import { buildCheckInput } from '../../../test/builders';
import { computeFit } from '../fit/computeFit';
import type { CheckInput } from '../fit/schemas';
import { computeDiagramLayout } from './diagramLayout';

/** At this width the near side of the scene spans x = 16 to 316. */
function computeLayout(input: CheckInput) {
  return computeDiagramLayout(input, computeFit(input), 354);
}

test('draws both clearances to scale', () => {
  expect(computeLayout(buildCheckInput()).zones).toMatchObject({
    front: { left: 16, right: 25 },
    rear: { left: 280, right: 316 },
  });
});

test('gives a clearance of zero a visible zone inside the rack', () => {
  const { zones } = computeLayout(buildCheckInput({ frontRailMm: 20 }));

  expect(zones.front).toMatchObject({ left: 16, right: 21 });
});

test('puts an overrun outside the door plane', () => {
  const { rack, zones } = computeLayout(buildCheckInput({ deviceDepthMm: 1120 }));

  expect(rack.right).toBe(266);
  expect(zones.rear).toMatchObject({ left: 266, right: 316 });
});

test.each([20, 100, 170])('keeps the scale with the front rail at %i mm', frontRailMm => {
  expect(computeLayout(buildCheckInput({ frontRailMm })).pointsPerMm).toBe(0.3);
});

test('changes the drawn depth by at most 1 mm when the front rail moves 1 mm', () => {
  const getDrawnDepthMm = (input: CheckInput) => 300 / computeLayout(input).pointsPerMm;

  fc.assert(
    fc.property(checkInputArbitrary, input => {
      fc.pre(input.frontRailMm >= 1);
      const movedInput = { ...input, frontRailMm: input.frontRailMm - 1 };

      expect(Math.abs(getDrawnDepthMm(movedInput) - getDrawnDepthMm(input))).toBeLessThan(1.001);
    }),
  );
});

import type { CableSpec, CheckInput } from '../src/lib/fit/schemas';
import { attachResult } from '../src/lib/records/savedCheck';
import type { Device } from '../src/lib/records/device';
import type { SavedCheck, StoredCheck } from '../src/lib/records/savedCheck';

const TIMESTAMP = '2027-01-09T05:20:00.000Z';

/** Defaults to front clearance 30, rear clearance 120 and OK. */
export function buildCheckInput(overrides: Partial<CheckInput> = {}): CheckInput {
  return {
    rackDepthMm: 1000,
    frontRailMm: 50,
    rearRailMm: 800,
    deviceDepthMm: 800,
    frontProtrusionMm: 20,
    rearProtrusionMm: 30,
    cables: [],
    marginMm: 0,
    mounting: { type: 'bothRails' },
    isReversed: false,
    ...overrides,
  };
}

export function buildCable(overrides: Partial<CableSpec> = {}): CableSpec {
  return {
    id: 'cable-1',
    kind: 'power',
    connectorLengthMm: 50,
    bendRadiusMm: 45,
    isSideSwapped: false,
    ...overrides,
  };
}

export function buildDevice(overrides: Partial<Device> = {}): Device {
  return {
    id: 'device-1',
    vendor: 'Acme',
    model: 'SX-2200',
    depthMm: 760,
    frontProtrusionMm: 22,
    rearProtrusionMm: 30,
    cables: [],
    mounting: { type: 'bothRails' },
    isReversed: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildSavedCheck(overrides: Partial<StoredCheck> = {}): SavedCheck {
  return attachResult({
    id: 'check-1',
    name: 'Row B U12',
    input: buildCheckInput(),
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  });
}

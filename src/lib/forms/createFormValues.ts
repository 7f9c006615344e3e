import type { CableKind, CheckInput, DeviceGeometry, MarginMm } from '../fit/schemas';
import { formatLength } from '../length/formatLength';
import type { Device } from '../records/device';
import { generateUuid } from '../records/metadata';
import type {
  CableFormValues,
  CheckerFormValues,
  DeviceFormValues,
  GeometryFormValues,
  RackFormValues,
} from './formValues';

/** What a new check keeps from the current one. */
export type NewCheckMode = 'sameDevice' | 'sameRack' | 'empty';

const EMPTY_RACK_VALUES: RackFormValues = { rackDepthMm: '', frontRailMm: '', rearRailMm: '' };

const EMPTY_GEOMETRY_VALUES: GeometryFormValues = {
  deviceDepthMm: '',
  frontProtrusionMm: '',
  rearProtrusionMm: '',
  mountingType: 'bothRails',
  minSpacingMm: '',
  maxSpacingMm: '',
  kitDepthMm: '',
  isReversed: false,
  cables: [],
};

function formatOptionalLength(valueMm: number | undefined): string {
  return valueMm === undefined ? '' : formatLength(valueMm);
}

export function createEmptyCableValues(kind: CableKind): CableFormValues {
  return {
    id: generateUuid(),
    kind,
    connectorLengthMm: '',
    bendRadiusMm: '',
    isSideSwapped: false,
  };
}

export function createGeometryValues(geometry: DeviceGeometry): GeometryFormValues {
  const railKit = geometry.mounting.type === 'railKit' ? geometry.mounting : undefined;
  return {
    deviceDepthMm: formatLength(geometry.depthMm),
    frontProtrusionMm: formatLength(geometry.frontProtrusionMm),
    rearProtrusionMm: formatLength(geometry.rearProtrusionMm),
    mountingType: geometry.mounting.type,
    minSpacingMm: formatOptionalLength(railKit?.minSpacingMm),
    maxSpacingMm: formatOptionalLength(railKit?.maxSpacingMm),
    kitDepthMm: formatOptionalLength(railKit?.kitDepthMm),
    isReversed: geometry.isReversed,
    cables: geometry.cables.map(cable => ({
      ...cable,
      connectorLengthMm: formatLength(cable.connectorLengthMm),
      bendRadiusMm: formatLength(cable.bendRadiusMm),
    })),
  };
}

export function createDeviceValues(device: Device): DeviceFormValues {
  const { vendor, model, notes = '' } = device;
  return { ...createGeometryValues(device), vendor, model, notes };
}

export function createUnnamedDeviceValues(geometry = EMPTY_GEOMETRY_VALUES): DeviceFormValues {
  return { ...geometry, vendor: '', model: '', notes: '' };
}

export function createCheckerValues(input: CheckInput): CheckerFormValues {
  return {
    rackDepthMm: formatLength(input.rackDepthMm),
    frontRailMm: formatLength(input.frontRailMm),
    rearRailMm: formatLength(input.rearRailMm),
    ...createGeometryValues({ ...input, depthMm: input.deviceDepthMm }),
    marginMm: input.marginMm,
    deviceId: input.deviceId,
    deviceName: input.deviceName,
  };
}

export function createEmptyCheckerValues(marginMm: MarginMm): CheckerFormValues {
  return { ...EMPTY_RACK_VALUES, ...EMPTY_GEOMETRY_VALUES, marginMm };
}

export function createNewCheckValues(
  current: CheckerFormValues,
  mode: NewCheckMode,
  marginMm: MarginMm,
): CheckerFormValues {
  const { rackDepthMm, frontRailMm, rearRailMm } = current;
  switch (mode) {
    case 'sameDevice':
      return { ...current, ...EMPTY_RACK_VALUES, marginMm, savedCheckId: undefined };
    case 'sameRack':
      return { ...createEmptyCheckerValues(marginMm), rackDepthMm, frontRailMm, rearRailMm };
    case 'empty':
      return createEmptyCheckerValues(marginMm);
  }
}

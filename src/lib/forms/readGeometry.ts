import { LENGTH_LIMITS, type CableSpec, type DeviceGeometry, type Mounting } from '../fit/schemas';
import { canCompleteLength, type FieldReader } from './createFieldReader';
import type { CableFormValues, GeometryFormValues } from './formValues';

export function getCableFieldName(index: number, key: keyof CableFormValues): string {
  return `cables[${index}].${key}`;
}

function readCable(reader: FieldReader, cable: CableFormValues, index: number): CableSpec | null {
  const readCableLength = (key: 'connectorLengthMm' | 'bendRadiusMm'): number | null =>
    reader.readLength(getCableFieldName(index, key), cable[key], LENGTH_LIMITS.cable);

  const connectorLengthMm = readCableLength('connectorLengthMm');
  const bendRadiusMm = readCableLength('bendRadiusMm');
  if (connectorLengthMm === null || bendRadiusMm === null) return null;
  return { ...cable, connectorLengthMm, bendRadiusMm };
}

function readMounting(reader: FieldReader, values: GeometryFormValues): Mounting | null {
  if (values.mountingType !== 'railKit') return { type: values.mountingType };

  const readKitLength = (name: 'minSpacingMm' | 'maxSpacingMm' | 'kitDepthMm'): number | null =>
    reader.readLength(name, values[name], LENGTH_LIMITS.railKit);

  const minSpacingMm = readKitLength('minSpacingMm');
  const maxSpacingMm = readKitLength('maxSpacingMm');
  const kitDepthMm = values.kitDepthMm.trim() === '' ? undefined : readKitLength('kitDepthMm');
  if (minSpacingMm === null || maxSpacingMm === null) return null;

  if (maxSpacingMm < minSpacingMm) {
    const validRange = { ...LENGTH_LIMITS.railKit, minMm: minSpacingMm };
    const isIncomplete = canCompleteLength(values.maxSpacingMm, validRange);
    reader.errors.maxSpacingMm = {
      code: 'belowMinSpacing',
      limitMm: minSpacingMm,
      incompleteFieldName: isIncomplete ? 'maxSpacingMm' : undefined,
    };
    return null;
  }
  return kitDepthMm === null ? null : { type: 'railKit', minSpacingMm, maxSpacingMm, kitDepthMm };
}

/** Returns null when any field is blank or invalid; `reader.errors` then says which. */
export function readGeometry(
  reader: FieldReader,
  values: GeometryFormValues,
): DeviceGeometry | null {
  const { deviceDepth, protrusion } = LENGTH_LIMITS;
  const readProtrusion = (name: 'frontProtrusionMm' | 'rearProtrusionMm'): number | null =>
    reader.readLength(name, values[name], protrusion);

  const depthMm = reader.readLength('deviceDepthMm', values.deviceDepthMm, deviceDepth);
  const frontProtrusionMm = readProtrusion('frontProtrusionMm');
  const rearProtrusionMm = readProtrusion('rearProtrusionMm');
  const mounting = readMounting(reader, values);
  const cables = values.cables.map((cable, index) => readCable(reader, cable, index));

  if (depthMm === null || frontProtrusionMm === null || rearProtrusionMm === null) return null;
  if (mounting === null || !cables.every(cable => cable !== null)) return null;
  return {
    depthMm,
    frontProtrusionMm,
    rearProtrusionMm,
    cables,
    mounting,
    isReversed: values.isReversed,
  };
}

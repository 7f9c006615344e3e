import { LENGTH_LIMITS, type CheckInput, type DeviceGeometry, type Rack } from '../fit/schemas';
import {
  canCompleteLength,
  createFieldReader,
  type FieldReader,
  type FormErrors,
} from './createFieldReader';
import type { CheckerFormValues } from './formValues';
import { readGeometry } from './readGeometry';

export interface ParsedCheckerForm {
  /** Set when D, F and R are valid, whatever the device fields hold. */
  rack: Rack | null;
  /** Set when the device fields are valid, whatever the rack fields hold. */
  geometry: DeviceGeometry | null;
  /** Set when `errors` is empty. */
  input: CheckInput | null;
  errors: FormErrors;
}

function readRack(reader: FieldReader, values: CheckerFormValues): Rack | null {
  const { rackDepth, railPosition } = LENGTH_LIMITS;
  const rackDepthMm = reader.readLength('rackDepthMm', values.rackDepthMm, rackDepth);
  const frontRailMm = reader.readLength('frontRailMm', values.frontRailMm, railPosition);
  const rearRailMm = reader.readLength('rearRailMm', values.rearRailMm, railPosition);
  if (rearRailMm === null) return null;

  if (rackDepthMm !== null && rearRailMm > rackDepthMm) {
    const isIncomplete = canCompleteLength(values.rackDepthMm, { ...rackDepth, minMm: rearRailMm });
    reader.errors.rearRailMm = {
      code: 'beyondRackDepth',
      limitMm: rackDepthMm,
      incompleteFieldName: isIncomplete ? 'rackDepthMm' : undefined,
    };
    return null;
  }
  if (frontRailMm !== null && rearRailMm <= frontRailMm) {
    const isIncomplete = canCompleteLength(values.rearRailMm, {
      ...railPosition,
      minMm: frontRailMm,
    });
    reader.errors.rearRailMm = {
      code: 'notBehindFrontRail',
      limitMm: frontRailMm,
      incompleteFieldName: isIncomplete ? 'rearRailMm' : undefined,
    };
    return null;
  }

  if (rackDepthMm === null || frontRailMm === null) return null;
  return { rackDepthMm, frontRailMm, rearRailMm, marginMm: values.marginMm };
}

export function parseCheckerForm(values: CheckerFormValues): ParsedCheckerForm {
  const reader = createFieldReader();
  const rack = readRack(reader, values);
  const geometry = readGeometry(reader, values);
  if (rack === null || geometry === null)
    return { rack, geometry, input: null, errors: reader.errors };

  const { depthMm: deviceDepthMm, ...otherGeometry } = geometry;
  const { deviceId, deviceName } = values;
  return {
    rack,
    geometry,
    input: { ...rack, ...otherGeometry, deviceDepthMm, deviceId, deviceName },
    errors: reader.errors,
  };
}

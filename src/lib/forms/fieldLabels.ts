import type { TFunction } from 'i18next';

const LABELED_KEYS = [
  'rackDepthMm',
  'frontRailMm',
  'rearRailMm',
  'deviceDepthMm',
  'frontProtrusionMm',
  'rearProtrusionMm',
  'minSpacingMm',
  'maxSpacingMm',
  'kitDepthMm',
  'connectorLengthMm',
  'bendRadiusMm',
  'vendor',
  'model',
  'notes',
] as const;

/** Returns the visible label of `fieldName`, which may be a path such as "cables[0].bendRadiusMm". */
export function getFieldLabel(fieldName: string, isReversed: boolean, t: TFunction): string {
  const key = LABELED_KEYS.find(candidate => fieldName.endsWith(candidate));
  if (key === undefined) throw new Error(`fieldName "${fieldName}" has no label`);

  // On a reversed device, "front protrusion" would point toward the rear of the rack.
  if (isReversed && (key === 'frontProtrusionMm' || key === 'rearProtrusionMm')) {
    return t(`fields.reversedLabel.${key}`);
  }
  return t(`fields.label.${key}`);
}

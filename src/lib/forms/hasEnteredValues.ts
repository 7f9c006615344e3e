import type { CheckerFormValues, GeometryFormValues } from './formValues';

function hasText(texts: string[]): boolean {
  return texts.some(text => text.trim() !== '');
}

export function hasEnteredGeometry(values: GeometryFormValues): boolean {
  return (
    hasText([values.deviceDepthMm, values.frontProtrusionMm, values.rearProtrusionMm]) ||
    values.mountingType !== 'bothRails' ||
    values.isReversed ||
    values.cables.length > 0
  );
}

export function hasEnteredValues(values: CheckerFormValues): boolean {
  return (
    hasText([values.rackDepthMm, values.frontRailMm, values.rearRailMm]) ||
    hasEnteredGeometry(values)
  );
}

import type { DeviceGeometry } from './schemas';

function serializeGeometry(geometry: DeviceGeometry): string {
  const { depthMm, frontProtrusionMm, rearProtrusionMm, isReversed, mounting, cables } = geometry;
  return JSON.stringify([
    [depthMm, frontProtrusionMm, rearProtrusionMm, isReversed, mounting.type],
    mounting.type === 'railKit' && [
      mounting.minSpacingMm,
      mounting.maxSpacingMm,
      mounting.kitDepthMm,
    ],
    cables.map(cable => [
      cable.kind,
      cable.connectorLengthMm,
      cable.bendRadiusMm,
      cable.isSideSwapped,
    ]),
  ]);
}

/** Compares everything that affects a verdict, which excludes the cable ids. */
export function isSameGeometry(first: DeviceGeometry, second: DeviceGeometry): boolean {
  return serializeGeometry(first) === serializeGeometry(second);
}

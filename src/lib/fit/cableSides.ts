import type { CableSpec, RackSide } from './schemas';

/** An end of the device. The face is the end with the mounting brackets. */
export type DeviceEnd = 'face' | 'back';

type CableRouting = Pick<CableSpec, 'kind' | 'isSideSwapped'>;

/** Power cables leave the back and data cables the face, unless isSideSwapped is set. */
export function getCableDeviceEnd({ kind, isSideSwapped }: CableRouting): DeviceEnd {
  if (kind === 'power') return isSideSwapped ? 'face' : 'back';
  return isSideSwapped ? 'back' : 'face';
}

export function getRackSide(deviceEnd: DeviceEnd, isReversed: boolean): RackSide {
  if (deviceEnd === 'face') return isReversed ? 'rear' : 'front';
  return isReversed ? 'front' : 'rear';
}

export function getCableRackSide(cable: CableRouting, isReversed: boolean): RackSide {
  return getRackSide(getCableDeviceEnd(cable), isReversed);
}

import { useMemo, useState } from 'react';

import { computeFit } from '../../lib/fit/computeFit';
import type { Rack } from '../../lib/fit/schemas';
import { createCheckInput, getDeviceName, type Device } from '../../lib/records/device';
import { useSearch, type Search } from '../../lib/state/useSearch';

interface DeviceFilter extends Search<Device> {
  /** False while there is no rack to check against. */
  isOkOnly: boolean;
  setIsOkOnly(isOkOnly: boolean): void;
}

export function useDeviceFilter(
  devices: Device[],
  rack: Rack | null,
  lastSavedAt: string | undefined,
): DeviceFilter {
  const search = useSearch(devices, getDeviceName, lastSavedAt);
  const [isOkOnlySelected, setIsOkOnly] = useState(false);

  const okDevices = useMemo(() => {
    if (!isOkOnlySelected || rack === null) return null;
    return new Set(
      devices.filter(device => computeFit(createCheckInput(rack, device)).overall === 'OK'),
    );
  }, [devices, rack, isOkOnlySelected]);

  const filterByVerdict = (candidates: Device[]): Device[] =>
    okDevices ? candidates.filter(device => okDevices.has(device)) : candidates;

  return {
    ...search,
    matches: filterByVerdict(search.matches),
    similarRecords: filterByVerdict(search.similarRecords),
    isOkOnly: okDevices !== null,
    setIsOkOnly,
  };
}

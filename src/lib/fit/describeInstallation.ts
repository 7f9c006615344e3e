import type { TFunction } from 'i18next';

import { formatLength } from '../length/formatLength';
import { describeMountingType } from './describeFit';
import { CABLE_KINDS, type DeviceGeometry } from './schemas';

/** Returns a line such as "Rail kit 685–900 · Power, DAC". */
export function describeInstallation(
  { mounting, isReversed, cables }: DeviceGeometry,
  t: TFunction,
): string {
  const kitRange =
    mounting.type === 'railKit'
      ? ` ${formatLength(mounting.minSpacingMm)}–${formatLength(mounting.maxSpacingMm)}`
      : '';
  const cableKinds = CABLE_KINDS.filter(kind => cables.some(cable => cable.kind === kind));
  const cableLabels = cableKinds.map(kind => t(`fit.cableKind.${kind}`));

  const parts = [describeMountingType(mounting.type, isReversed, t) + kitRange];
  if (isReversed) parts.push(t('fit.mounting.reversed'));
  parts.push(cables.length > 0 ? cableLabels.join(', ') : t('library.noCables'));
  return parts.join(' · ');
}

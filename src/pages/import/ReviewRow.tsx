import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { SummaryRow } from '../../components/list/SummaryRow';
import { describeInstallation } from '../../lib/fit/describeInstallation';
import {
  describeImportError,
  describeImportRounding,
} from '../../lib/import-export/describeImport';
import { formatLength } from '../../lib/length/formatLength';
import { getDeviceName } from '../../lib/records/device';
import type { ReviewItem } from './reviewItems';

export function ReviewRow({ item }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation();
  const line = t('importDevices.line', { lineNumber: item.row.lineNumber });

  if (item.type === 'error')
    return <SummaryRow title={line} detail={describeImportError(item.row, t)} />;
  if (item.type === 'rounding')
    return <SummaryRow title={line} detail={describeImportRounding(item.row, t)} />;

  const { device } = item.row;
  const dimensions = t('importDevices.dimensions', {
    depth: formatLength(device.depthMm),
    front: formatLength(device.frontProtrusionMm),
    rear: formatLength(device.rearProtrusionMm),
  });
  return (
    <SummaryRow
      title={getDeviceName(device)}
      detail={`${dimensions}\n${describeInstallation(device, t)}`}
      trailing={
        <AppText variant="label" isMuted>
          {line}
        </AppText>
      }
    />
  );
}

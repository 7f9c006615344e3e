import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { GuideButton } from '../../components/geometry-fields/GuideButton';
import type { LengthFieldHandle } from '../../components/geometry-fields/LengthField';
import { LengthFieldRow } from '../../components/geometry-fields/LengthFieldRow';

export function RackCard({ depthRef }: { depthRef: Ref<LengthFieldHandle> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('fields.section.rack')} accessory={<GuideButton />}>
      <LengthFieldRow
        fields={[
          { name: 'rackDepthMm', symbol: 'D', ref: depthRef },
          { name: 'frontRailMm', symbol: 'F' },
          { name: 'rearRailMm', symbol: 'R' },
        ]}
      />
    </Card>
  );
}

import type { ReactNode, Ref } from 'react';

import type { LengthFieldHandle } from './LengthField';
import { LengthFieldRow } from './LengthFieldRow';

interface DimensionFieldsProps {
  depthRef?: Ref<LengthFieldHandle>;
  onEdit?(): void;
}

export function DimensionFields({ depthRef, onEdit }: DimensionFieldsProps): ReactNode {
  return (
    <LengthFieldRow
      fields={[
        { name: 'deviceDepthMm', symbol: 'L', ref: depthRef },
        { name: 'frontProtrusionMm', symbol: 'Pf' },
        { name: 'rearProtrusionMm', symbol: 'Pr' },
      ]}
      onEdit={onEdit}
    />
  );
}

import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Card } from '../../components/Card';
import { FieldRow } from '../../components/Field';
import { CableFields } from '../../components/geometry-fields/CableFields';
import { DimensionFields } from '../../components/geometry-fields/DimensionFields';
import { GuideButton } from '../../components/geometry-fields/GuideButton';
import { MountingFields } from '../../components/geometry-fields/MountingFields';
import { PageScrollView } from '../../components/PageScrollView';
import { useScrollToEnd } from '../../components/useScrollToEnd';
import { DeviceTextError, DeviceTextField } from './DeviceTextField';
import { DuplicateNameCallout } from './DuplicateNameCallout';

interface DeviceFormFieldsProps {
  deviceId: string | undefined;
  isMountingInitiallyExpanded?: boolean;
}

export function DeviceFormFields({
  deviceId,
  isMountingInitiallyExpanded = false,
}: DeviceFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollToEnd = useScrollToEnd(scrollViewRef);
  const [isMountingExpanded, setIsMountingExpanded] = useState(isMountingInitiallyExpanded);

  return (
    <PageScrollView ref={scrollViewRef}>
      <Card>
        <FieldRow>
          <DeviceTextField name="vendor" />
          <DeviceTextField name="model" />
        </FieldRow>
        <DeviceTextError name="vendor" />
        <DeviceTextError name="model" />
        <DuplicateNameCallout deviceId={deviceId} />
      </Card>
      <Card title={t('editor.dimensions')} accessory={<GuideButton />}>
        <DimensionFields />
        <MountingFields isExpanded={isMountingExpanded} onExpandedChange={setIsMountingExpanded} />
      </Card>
      <CableFields title={t('editor.defaultCables')} onCableAdded={scrollToEnd} />
      <Card>
        <FieldRow>
          <DeviceTextField name="notes" />
        </FieldRow>
        <DeviceTextError name="notes" />
      </Card>
    </PageScrollView>
  );
}

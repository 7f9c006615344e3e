import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { FieldRow } from '../../components/Field';
import { StackHeader } from '../../components/Header';
import { PageScrollView } from '../../components/PageScrollView';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { IMAGE_WIDTH_PX } from '../../lib/export/encodePng';
import type { StackPageProps } from '../../lib/navigation/routeParams';
import { ReportPreview } from './ReportPreview';
import { useImageExport } from './useImageExport';
import { useReport } from './useReport';

export function ExportPage({ route }: StackPageProps<'Export'>): ReactNode {
  const { t } = useTranslation();
  const { scene, name, nameField } = useReport(route.params);
  const { activeTarget, isPhotoAccessDenied, errorMessage, exportImage } = useImageExport(
    scene,
    name,
  );
  const isDisabled = scene === null || nameField.errorMessage !== null;

  const footer = (
    <>
      {isPhotoAccessDenied && (
        <Callout
          severity="warning"
          icon="image-off-outline"
          message={t('exportImage.photoAccessDenied')}
        />
      )}
      {errorMessage !== null && <Callout severity="error" message={errorMessage} />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="image-outline"
          label={t('exportImage.saveToPhotos')}
          isDisabled={isDisabled}
          isBusy={activeTarget === 'photos'}
          onPress={() => exportImage('photos')}
        />
        <Button
          icon="export-variant"
          label={t('exportImage.share')}
          isDisabled={isDisabled}
          isBusy={activeTarget === 'share'}
          onPress={() => exportImage('share')}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen header={<StackHeader title={t('exportImage.title')} />} footer={footer}>
      <PageScrollView>
        <ReportPreview scene={scene} name={name} />
        <Card>
          <FieldRow>
            <TextField
              label={t('exportImage.name')}
              placeholder={name}
              defaultValue={nameField.name}
              isInvalid={nameField.errorMessage !== null}
              returnKeyType="done"
              onChangeText={nameField.setText}
            />
          </FieldRow>
          <ErrorText message={nameField.errorMessage} />
          <AppText variant="caption" isMuted>
            {t('exportImage.formatHint', { width: IMAGE_WIDTH_PX })}
          </AppText>
        </Card>
      </PageScrollView>
    </Screen>
  );
}

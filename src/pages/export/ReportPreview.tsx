import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { LoadingState } from '../../components/LoadingState';
import { SceneCanvas } from '../../components/SceneCanvas';
import { useCardWidth } from '../../components/useCardWidth';
import type { Scene } from '../../lib/diagram/scene';
import { useTextRenderer } from '../../lib/state/TextRendererProvider';

/** Keeps the canvas within a 4096 px texture at a pixel ratio of 4. */
const MAX_PREVIEW_HEIGHT = 1000;

interface ReportPreviewProps {
  scene: Scene | null;
  name: string;
}

export function ReportPreview({ scene, name }: ReportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const cardWidth = useCardWidth();
  const { hasFontLoadFailed, loadFonts } = useTextRenderer();

  if (scene !== null) {
    const scale = Math.min(cardWidth / scene.width, MAX_PREVIEW_HEIGHT / scene.height);
    return (
      <Card style={styles.frame}>
        <SceneCanvas scene={scene} scale={scale} label={t('exportImage.preview', { name })} />
      </Card>
    );
  }
  if (hasFontLoadFailed) {
    return (
      <Card>
        <ErrorText message={t('exportImage.fontsFailed')} />
        <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={loadFonts} />
      </Card>
    );
  }
  return (
    <Card>
      <LoadingState label={t('common.loading')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', overflow: 'hidden', padding: 0 },
});

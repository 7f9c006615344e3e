import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { recordScenePicture } from '../lib/diagram/drawScene';
import type { Scene } from '../lib/diagram/scene';
import { useTextRenderer } from '../lib/state/TextRendererProvider';
import { panelColors } from '../lib/theme/colors';
import { spacing } from '../lib/theme/tokens';
import { AppText } from './AppText';
import { ErrorBoundary } from './ErrorBoundary';

/** The UI thread receives a new picture asynchronously and may still draw the previous one. */
const DISPOSE_DELAY_MS = 2000;

interface SceneCanvasProps {
  scene: Scene;
  /** Describes the scene to a screen reader, and replaces it when it cannot be drawn. */
  label: string;
  scale?: number;
}

function ScenePicture({ scene, scale }: { scene: Scene; scale: number }): ReactNode {
  const { textRenderer } = useTextRenderer();
  const picture = useMemo(
    () => recordScenePicture(Skia, scene, textRenderer, scale),
    [scene, textRenderer, scale],
  );
  const sharedPicture = useSharedValue(picture);
  const shownPicture = useRef(picture);

  useLayoutEffect(() => {
    const previousPicture = shownPicture.current;
    if (picture === previousPicture) return;
    shownPicture.current = picture;
    sharedPicture.set(picture);
    setTimeout(() => previousPicture.dispose(), DISPOSE_DELAY_MS);
  }, [sharedPicture, picture]);

  // The element keeps its identity, so a new picture reaches the view without a Canvas render.
  return useMemo(
    () => (
      <Canvas style={styles.canvas}>
        <Picture picture={sharedPicture} />
      </Canvas>
    ),
    [sharedPicture],
  );
}

export function SceneCanvas({ scene, label, scale = 1 }: SceneCanvasProps): ReactNode {
  const { t } = useTranslation();

  const renderFallback = (): ReactNode => (
    <View style={styles.fallback}>
      <AppText weight="semibold" color={panelColors.text}>
        {t('common.drawFailed')}
      </AppText>
      <AppText variant="caption" color={panelColors.mutedText}>
        {label}
      </AppText>
    </View>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width: scene.width * scale, height: scene.height * scale }}
    >
      <ErrorBoundary renderFallback={renderFallback}>
        <ScenePicture scene={scene} scale={scale} />
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  fallback: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    padding: spacing.lg,
    backgroundColor: panelColors.background,
  },
});

import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SceneCanvas } from '../../components/SceneCanvas';
import { useCardWidth } from '../../components/useCardWidth';
import { DIAGRAM_HEIGHT } from '../../lib/diagram/buildDiagramScene';
import { buildPlaceholderScene } from '../../lib/diagram/buildPlaceholderScene';
import { useCheckerSelector } from '../../lib/state/CheckerProvider';
import { panelColors } from '../../lib/theme/colors';
import { panelPalette } from '../../lib/theme/diagramPalettes';
import { BAR_MAX_FONT_SCALE, spacing } from '../../lib/theme/tokens';

const CAPTION_HEIGHT = 38;

/** The gray outline that replaces the diagram while there is no verdict. */
export function DiagramPlaceholder(): ReactNode {
  const { t } = useTranslation();
  const width = useCardWidth();
  const hasBlankField = useCheckerSelector(({ errors }) =>
    Object.values(errors).some(error => error.code === 'blank'),
  );
  const scene = useMemo(
    () =>
      buildPlaceholderScene({
        width,
        height: DIAGRAM_HEIGHT - CAPTION_HEIGHT,
        palette: panelPalette,
      }),
    [width],
  );

  return (
    <View style={styles.placeholder}>
      <SceneCanvas scene={scene} label={t('checker.placeholderLabel')} />
      <AppText
        weight="semibold"
        color={panelColors.text}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.caption}
      >
        {t(hasBlankField ? 'checker.emptyHint' : 'checker.invalidHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: DIAGRAM_HEIGHT, paddingBottom: spacing.sm },
  caption: { paddingHorizontal: spacing.sm, textAlign: 'center' },
});

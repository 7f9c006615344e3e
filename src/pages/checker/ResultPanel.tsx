import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel } from '../../components/Panel';
import { SceneCanvas } from '../../components/SceneCanvas';
import { useCardWidth } from '../../components/useCardWidth';
import { buildDiagramScene } from '../../lib/diagram/buildDiagramScene';
import { describeDiagram } from '../../lib/diagram/describeDiagram';
import { useCheckerSelector } from '../../lib/state/CheckerProvider';
import { useTextRenderer } from '../../lib/state/TextRendererProvider';
import { panelColors } from '../../lib/theme/colors';
import { panelPalette } from '../../lib/theme/diagramPalettes';
import { useLayoutClass } from '../../lib/theme/useLayoutClass';
import { ClearanceReadout } from './ClearanceReadout';
import { DiagramPlaceholder } from './DiagramPlaceholder';

function Diagram(): ReactNode {
  const { t } = useTranslation();
  const { measureTextWidth } = useTextRenderer();
  const width = useCardWidth();
  const check = useCheckerSelector(state => state.check);
  const scene = useMemo(
    () =>
      check && buildDiagramScene({ ...check, width, palette: panelPalette, t, measureTextWidth }),
    [check, width, t, measureTextWidth],
  );

  if (check === null || scene === null) return <DiagramPlaceholder />;
  return <SceneCanvas scene={scene} label={describeDiagram(check.input, check.result, t)} />;
}

/** `bannerHeight` is left free at the top for the StickyBanner. */
export function ResultPanel({ bannerHeight }: { bannerHeight: number }): ReactNode {
  const { hasLargeText } = useLayoutClass();
  const hasVerdict = useCheckerSelector(state => state.check !== null);
  // Empty readouts keep the height that they had with their text.
  const [readoutsHeight, setReadoutsHeight] = useState(0);

  return (
    <Panel style={{ paddingTop: bannerHeight }}>
      <Diagram />
      <View
        onLayout={event => setReadoutsHeight(event.nativeEvent.layout.height)}
        style={[
          styles.readouts,
          !hasLargeText && styles.readoutRow,
          !hasVerdict && { minHeight: readoutsHeight },
        ]}
      >
        <ClearanceReadout side="front" />
        <View style={styles.divider} />
        <ClearanceReadout side="rear" />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  readoutRow: { flexDirection: 'row' },
  readouts: { borderTopWidth: 1, borderTopColor: panelColors.border },
  divider: { minWidth: 1, minHeight: 1, backgroundColor: panelColors.border },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/Header';
import { PageScrollView } from '../../components/PageScrollView';
import { Panel } from '../../components/Panel';
import { SceneCanvas } from '../../components/SceneCanvas';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCardWidth } from '../../components/useCardWidth';
import { buildCableGuideScene } from '../../lib/diagram/buildCableGuideScene';
import { buildGuideScene } from '../../lib/diagram/buildGuideScene';
import { getRackSide } from '../../lib/fit/cableSides';
import { RACK_SIDES } from '../../lib/fit/schemas';
import type { StackPageProps } from '../../lib/navigation/routeParams';
import { useTextRenderer } from '../../lib/state/TextRendererProvider';
import { panelPalette } from '../../lib/theme/diagramPalettes';
import { GuideList, type GuideItem } from './GuideList';

const DIMENSION_ITEMS: GuideItem[] = [
  { fieldName: 'rackDepthMm', symbol: 'D' },
  { fieldName: 'frontRailMm', symbol: 'F' },
  { fieldName: 'rearRailMm', symbol: 'R' },
  { fieldName: 'deviceDepthMm', symbol: 'L' },
  { fieldName: 'frontProtrusionMm', symbol: 'Pf' },
  { fieldName: 'rearProtrusionMm', symbol: 'Pr' },
];

const ACCESSORY_ITEMS: GuideItem[] = [
  { fieldName: 'connectorLengthMm', icon: 'power-plug-outline' },
  { fieldName: 'bendRadiusMm', icon: 'vector-radius' },
  { fieldName: 'kitDepthMm', icon: 'arrow-expand-horizontal' },
];

export function MeasurementGuidePage({ route }: StackPageProps<'MeasurementGuide'>): ReactNode {
  const { t } = useTranslation();
  const { measureTextWidth } = useTextRenderer();
  const [isReversed, setIsReversed] = useState(route.params.isReversed);
  const sceneOptions = { width: useCardWidth(), palette: panelPalette, t, measureTextWidth };

  return (
    <Screen header={<StackHeader title={t('guide.title')} />}>
      <PageScrollView>
        <Panel>
          <SceneCanvas
            scene={buildGuideScene({ ...sceneOptions, isReversed })}
            label={t('guide.rackFigure')}
          />
        </Panel>
        <SegmentedControl
          label={t('guide.orientation')}
          options={RACK_SIDES}
          value={getRackSide('face', isReversed)}
          getOptionLabel={side => t(`guide.mountedFrom.${side}`)}
          onChange={side => setIsReversed(side === 'rear')}
        />
        <GuideList items={DIMENSION_ITEMS} isReversed={isReversed} />
        <Panel>
          <SceneCanvas scene={buildCableGuideScene(sceneOptions)} label={t('guide.cableFigure')} />
        </Panel>
        <GuideList items={ACCESSORY_ITEMS} isReversed={isReversed} />
      </PageScrollView>
    </Screen>
  );
}

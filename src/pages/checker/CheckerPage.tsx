import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CableFields } from '../../components/geometry-fields/CableFields';
import { PageScrollView } from '../../components/PageScrollView';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { useScrollToEnd } from '../../components/useScrollToEnd';
import { spacing } from '../../lib/theme/tokens';
import { AddToLibraryButton } from './AddToLibraryButton';
import { CheckerFooter } from './CheckerFooter';
import { CheckerHeader } from './CheckerHeader';
import { DeviceCard } from './DeviceCard';
import { DiagramPlaceholder } from './DiagramPlaceholder';
import { MarginCard } from './MarginCard';
import { RackCard } from './RackCard';
import { RailCard } from './RailCard';
import { ResultPanel } from './ResultPanel';
import { StickyBanner } from './StickyBanner';
import { useBannerHeight } from './useBannerHeight';
import { useCheckerScroll } from './useCheckerScroll';
import { useHasShownVerdict } from './useHasShownVerdict';
import { useNewCheck } from './useNewCheck';

/** Anchors the scroll position to the fields, so that they stay still when the result block grows. */
const SCROLL_ANCHOR = { minIndexForVisible: 1 };

export function CheckerPage(): ReactNode {
  const { t } = useTranslation();
  const hasShownVerdict = useHasShownVerdict();
  const { scrollViewRef, deviceCardRef, ...scroll } = useCheckerScroll(hasShownVerdict);
  const scrollToEnd = useScrollToEnd(scrollViewRef);
  const { bannerHeight, measureBanner } = useBannerHeight();
  const { rackDepthRef, deviceDepthRef, beginNewCheck } = useNewCheck();
  const [isMountingExpanded, setIsMountingExpanded] = useState(false);

  function openMounting(): void {
    setIsMountingExpanded(true);
    scroll.scrollToDeviceCard();
  }

  return (
    <Screen
      header={<CheckerHeader onNewCheck={beginNewCheck} />}
      footer={<CheckerFooter onNextRack={() => beginNewCheck('sameDevice')} />}
    >
      <PageScrollView
        ref={scrollViewRef}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onScroll={scroll.trackScroll}
      >
        <View collapsable={false} style={styles.resultBlock}>
          {hasShownVerdict ? (
            <ResultPanel bannerHeight={bannerHeight} />
          ) : (
            <Panel>
              <DiagramPlaceholder />
            </Panel>
          )}
          {hasShownVerdict && <RailCard onOpenMounting={openMounting} />}
        </View>
        <MarginCard />
        <RackCard depthRef={rackDepthRef} />
        <View ref={deviceCardRef} collapsable={false}>
          <DeviceCard
            depthRef={deviceDepthRef}
            isMountingExpanded={isMountingExpanded}
            onMountingExpandedChange={setIsMountingExpanded}
          />
        </View>
        <CableFields title={t('fields.label.cables')} onCableAdded={scrollToEnd} />
        <AddToLibraryButton />
      </PageScrollView>

      {(hasShownVerdict || scroll.isPanelHidden) && (
        <StickyBanner
          isDetached={scroll.isPanelHidden}
          onLayout={measureBanner}
          onPress={scroll.scrollToTop}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  resultBlock: { gap: spacing.sm },
});

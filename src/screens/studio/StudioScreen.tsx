import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { studioVisibilityChanged } from '../../store/editor/editorSlice';
import { confirmPanel } from '../../store/editor/panelThunks';
import { useAppContext, useAppDispatch } from '../../store/hooks';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import { useWindowClass } from '../../ui/useWindowClass';
import { LayerStrip } from './layers/LayerStrip';
import { HiddenByPanel, PanelOverlay } from './panels/PanelSlot';
import { DiscsButton, HistoryButtons, OutputButtons } from './StudioActions';
import { StudioHeader } from './StudioHeader';
import { StudioStage } from './StudioStage';
import { BottomToolbar, SideToolbar } from './tools/Toolbar';

const TABLET_SIDE_WIDTH = 292;
const PHONE_SIDE_WIDTH = 262;

function PortraitLayout(): ReactElement {
  return (
    <>
      <StudioHeader />
      <StudioStage />
      <HiddenByPanel>
        <LayerStrip isVertical={false} />
        <BottomToolbar />
      </HiddenByPanel>
      <PanelOverlay style={styles.bottomPanel} />
    </>
  );
}

function TabletLandscapeLayout(): ReactElement {
  return (
    <>
      <StudioHeader />
      <View style={styles.columns}>
        <View style={styles.tabletTools}>
          <HiddenByPanel style={styles.shrinking}>
            <SideToolbar />
          </HiddenByPanel>
        </View>
        <StudioStage />
        <View style={styles.tabletLayers}>
          <LayerStrip isVertical />
        </View>
      </View>
      <PanelOverlay style={styles.tabletSidePanel} />
    </>
  );
}

/** The header's buttons go above the side columns, which gives the disc the full height. */
function PhoneLandscapeLayout(): ReactElement {
  const { left } = useSafeAreaInsets();
  return (
    <>
      <View style={styles.columns}>
        <View style={styles.phoneTools}>
          <HiddenByPanel style={styles.shrinking}>
            <View style={styles.buttonRow}>
              <DiscsButton />
              <HistoryButtons />
            </View>
            <SideToolbar />
          </HiddenByPanel>
        </View>
        <StudioStage />
        <View style={styles.phoneLayers}>
          <View style={[styles.buttonRow, styles.outputRow]}>
            <OutputButtons />
          </View>
          <LayerStrip isVertical />
        </View>
      </View>
      <PanelOverlay style={[styles.phoneSidePanel, { marginLeft: left }]} />
    </>
  );
}

export function StudioScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { studio } = useAppContext();
  const { isLandscape, isTablet } = useWindowClass();

  useFocusEffect(
    useCallback(() => {
      dispatch(studioVisibilityChanged(true));
      return () => {
        // The next screen plays or exports what the user last saw, so nothing stays pending.
        studio.releasePointers();
        dispatch(confirmPanel());
        dispatch(studioVisibilityChanged(false));
      };
    }, [dispatch, studio]),
  );

  const LandscapeLayout = isTablet ? TabletLandscapeLayout : PhoneLandscapeLayout;
  return <Screen>{isLandscape ? <LandscapeLayout /> : <PortraitLayout />}</Screen>;
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  shrinking: { flexShrink: 1 },
  buttonRow: { flexDirection: 'row', alignItems: 'center' },
  outputRow: { flexWrap: 'wrap', justifyContent: 'center' },
  tabletTools: {
    width: TABLET_SIDE_WIDTH,
    justifyContent: 'center',
    padding: SPACING.lg,
    paddingRight: SPACING.xl,
  },
  tabletLayers: { justifyContent: 'center', padding: SPACING.lg },
  phoneTools: { width: PHONE_SIDE_WIDTH, padding: SPACING.xs, paddingLeft: SPACING.sm },
  phoneLayers: { width: 132, gap: SPACING.xs, padding: SPACING.xs },
  bottomPanel: {
    width: '100%',
    maxWidth: 620,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    padding: 6,
  },
  tabletSidePanel: { width: TABLET_SIDE_WIDTH, justifyContent: 'center', paddingLeft: SPACING.sm },
  phoneSidePanel: { width: PHONE_SIDE_WIDTH, justifyContent: 'center', padding: SPACING.xs },
});

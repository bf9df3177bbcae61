import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectDisc } from '../../store/editor/editorSelectors';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { useWindowClass } from '../../ui/useWindowClass';
import { HintBanner } from './HintBanner';
import { LayerStrip } from './layers/LayerStrip';
import { LAYER_TILE_WIDTH } from './layers/LayerTile';
import { HiddenByPanel, PanelOverlay } from './panels/PanelSlot';
import { CaptureButtons, DiscsButton, HistoryButtons, OutputButtons } from './StudioActions';
import { StudioHeader } from './StudioHeader';
import { StudioStage } from './StudioStage';
import { BottomToolbar, SideToolbar } from './tools/Toolbar';

const TABLET_SIDE_WIDTH = 292;
const PHONE_SIDE_WIDTH = 262;
/** The space below the disc is fixed, so that the disc stays put when a panel replaces the tools. */
const DOCK_HEIGHTS = { shortPhone: 204, phone: 238, tablet: 224 };

function PortraitLayout(): ReactElement {
  const styles = useStyles();
  const { isTablet, isShort } = useWindowClass();
  const hasOneLayer = useAppSelector((state) => selectDisc(state).layers.length === 1);
  const height = DOCK_HEIGHTS[isTablet ? 'tablet' : isShort ? 'shortPhone' : 'phone'];
  return (
    <>
      <StudioHeader />
      <StudioStage />
      <View style={{ height }}>
        <HiddenByPanel style={styles.fill}>
          <View style={isTablet && styles.tabletStrip}>
            <LayerStrip isVertical={false} />
            {/* The only free space is beside a single layer, where Merge is disabled. */}
            {hasOneLayer && <HintBanner style={styles.stripHint} />}
          </View>
          <BottomToolbar />
        </HiddenByPanel>
      </View>
    </>
  );
}

function TabletLandscapeLayout(): ReactElement {
  const styles = useStyles();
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
          <View style={styles.layerCard}>
            <LayerStrip isVertical />
          </View>
        </View>
      </View>
    </>
  );
}

/** The header's buttons go above the side columns, which gives the disc the full height. */
function PhoneLandscapeLayout(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      <View style={styles.phoneTools}>
        <HiddenByPanel style={styles.shrinking}>
          <View style={styles.buttonRow}>
            <DiscsButton />
            <HistoryButtons />
            <CaptureButtons />
          </View>
          <SideToolbar />
        </HiddenByPanel>
      </View>
      <StudioStage />
      <View style={styles.phoneLayers}>
        <View style={styles.buttonRow}>
          <OutputButtons />
        </View>
        <LayerStrip isVertical />
        <HintBanner isStacked />
      </View>
    </View>
  );
}

export function StudioLayout(): ReactElement {
  const styles = useStyles();
  const { isLandscape, isTablet } = useWindowClass();
  const { left } = useSafeAreaInsets();
  const LandscapeLayout = isTablet ? TabletLandscapeLayout : PhoneLandscapeLayout;
  const sidePanelStyle = [isTablet ? styles.tabletPanel : styles.phonePanel, { marginLeft: left }];
  // The overlay is outside the layouts, so that turning the device keeps typed text and dialogs.
  return (
    <>
      {isLandscape ? <LandscapeLayout /> : <PortraitLayout />}
      <PanelOverlay style={isLandscape ? sidePanelStyle : styles.bottomPanel} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  shrinking: { flexShrink: 1 },
  buttonRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tabletStrip: { marginHorizontal: SPACING.md - 2, marginBottom: SPACING.xs },
  stripHint: {
    position: 'absolute',
    left: LAYER_TILE_WIDTH + 66,
    right: SPACING.sm,
    bottom: 6,
    maxWidth: 360,
  },
  tabletTools: {
    width: TABLET_SIDE_WIDTH,
    justifyContent: 'center',
    padding: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  tabletLayers: { justifyContent: 'center', padding: SPACING.lg, paddingLeft: SPACING.xs },
  layerCard: {
    flexShrink: 1,
    padding: SPACING.md + 2,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.surface,
  },
  phoneTools: { width: PHONE_SIDE_WIDTH, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  phoneLayers: { width: 104, gap: 6, padding: 6 },
  bottomPanel: {
    width: '100%',
    maxWidth: 620,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    padding: 6,
  },
  tabletPanel: {
    width: TABLET_SIDE_WIDTH,
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  phonePanel: { width: PHONE_SIDE_WIDTH, justifyContent: 'center', padding: SPACING.xs },
}));

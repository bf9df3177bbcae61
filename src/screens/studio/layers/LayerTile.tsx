import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findLayerIndex } from '../../../model/layerEdits';
import { selectDisc } from '../../../store/editor/editorSelectors';
import { toggleLayerFlag } from '../../../store/editor/editThunks';
import { completeHint } from '../../../store/editor/hints';
import { commitPreview, openLayerPanel, selectLayer } from '../../../store/editor/panelThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { AppText } from '../../../ui/AppText';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useWindowClass } from '../../../ui/useWindowClass';
import { LayersThumbnail } from '../../canvas/LayersThumbnail';

export const LAYER_TILE_WIDTH = 2 * MIN_TARGET_SIZE;
export const LAYER_TILE_HEIGHT = 48;

/** A tap selects the layer, and a tap on the selected layer opens its menu. */
export function LayerTile({ layerId }: { readonly layerId: string }): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isTablet, isLandscape } = useWindowClass();
  const isOnCard = isTablet && isLandscape;
  const dispatch = useAppDispatch();
  const index = useAppSelector((state) => findLayerIndex(selectDisc(state), layerId));
  const layer = useAppSelector((state) => selectDisc(state).layers[index]);
  const isActive = useAppSelector((state) => selectDisc(state).activeLayerId === layerId);
  const layers = useMemo(() => (layer ? [layer] : []), [layer]);
  // The sortable list keeps a removed item mounted for one more render.
  if (!layer) return null;

  const EyeIcon = layer.isVisible ? Eye : EyeOff;
  const handlePress = (): void => {
    if (!isActive) return void dispatch(selectLayer(layerId));
    dispatch(openLayerPanel());
    dispatch(completeHint('layer'));
  };
  const toggleVisibility = (): void => {
    dispatch(commitPreview());
    dispatch(toggleLayerFlag(layerId, 'isVisible'));
  };
  return (
    <View style={[styles.tile, isOnCard && styles.raisedTile]}>
      {isActive && <View style={[StyleSheet.absoluteFill, styles.activeRing]} />}
      <Touchable
        role="radio"
        label={`Layer ${index + 1}`}
        accessibilityHint={isActive ? 'Opens the layer menu' : undefined}
        accessibilityShowsLargeContentViewer={false}
        isChecked={isActive}
        onPress={handlePress}
        style={styles.thumbnailButton}
      >
        <LayersThumbnail layers={layers} size={40} isDimmed={!layer.isVisible} />
        {isActive && (
          <View style={styles.menuMark}>
            <Ellipsis size={12} color={colors.onAccent} strokeWidth={3} />
          </View>
        )}
      </Touchable>
      <Touchable
        label={`${layer.isVisible ? 'Hide' : 'Show'} layer ${index + 1}`}
        accessibilityShowsLargeContentViewer={false}
        onPress={toggleVisibility}
        style={styles.eyeButton}
      >
        <AppText variant="caption" color={isActive ? 'text' : 'textMuted'} style={styles.number}>
          {index + 1}
        </AppText>
        <EyeIcon size={17} color={isActive ? colors.text : colors.textMuted} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: LAYER_TILE_WIDTH,
    height: LAYER_TILE_HEIGHT,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  raisedTile: { backgroundColor: colors.surfaceRaised },
  activeRing: { borderRadius: RADIUS.pill, borderWidth: 1.5, borderColor: colors.accent },
  thumbnailButton: { flex: 1, justifyContent: 'center', paddingLeft: 4 },
  menuMark: {
    position: 'absolute',
    right: -4,
    bottom: 4,
    paddingHorizontal: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  eyeButton: {
    width: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingRight: 4,
  },
  number: { fontSize: 13, fontWeight: '700' },
}));

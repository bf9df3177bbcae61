import Merge from 'lucide-react-native/icons/merge';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement } from 'react';
import { LogBox, View } from 'react-native';
import Animated, { useAnimatedRef, useReducedMotion } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { shallowEqual } from 'react-redux';

import { addLayer, findLayerIndex, reorderLayer } from '../../../model/layerEdits';
import { selectDisc } from '../../../store/editor/editorSelectors';
import { confirmPanel, editAfterPreview } from '../../../store/editor/panelThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { IconButton } from '../../../ui/Button';
import { useHaptics } from '../../../ui/haptics';
import { createThemedStyles, SPACING } from '../../../ui/theme';
import { ToolButton } from '../../../ui/ToolButton';
import { useAppNavigation } from '../../navigation';
import { LAYER_TILE_HEIGHT, LAYER_TILE_WIDTH, LayerTile } from './LayerTile';

// react-native-sortables 1.10 passes dependency arrays to Reanimated's hooks for its web build.
// Reanimated 4.7 ignores them on a phone and warns about each in a development build.
LogBox.ignoreLogs(['[Reanimated] Dependencies should only be used on the web']);

const TILE_GAP = 6;

function renderTile({ item }: { item: string }): ReactElement {
  return <LayerTile layerId={item} />;
}

function LayerList({ isVertical }: { readonly isVertical: boolean }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const haptics = useHaptics();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const layerIds = useAppSelector(
    (state) => selectDisc(state).layers.map(({ id }) => id),
    shallowEqual,
  );
  const activeIndex = useAppSelector((state) =>
    findLayerIndex(selectDisc(state), selectDisc(state).activeLayerId),
  );

  const tileStride = (isVertical ? LAYER_TILE_HEIGHT : LAYER_TILE_WIDTH) + TILE_GAP;
  const [visibleLength, setVisibleLength] = useState(Infinity);

  // Leaves the previous tile in view, so that it is clear that the list goes on.
  const activeOffset = Math.max(0, activeIndex - 1) * tileStride;
  const scrollToActiveTile = (): void =>
    scrollRef.current?.scrollTo({
      [isVertical ? 'y' : 'x']: activeOffset,
      animated: !isMotionReduced,
    });
  useEffect(scrollToActiveTile, [scrollRef, isVertical, activeOffset, isMotionReduced]);

  return (
    <Animated.ScrollView
      ref={scrollRef}
      horizontal={!isVertical}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      onLayout={({ nativeEvent: { layout } }) =>
        setVisibleLength(isVertical ? layout.height : layout.width)
      }
      onContentSizeChange={scrollToActiveTile}
      style={isVertical ? styles.verticalList : styles.horizontalList}
    >
      <Sortable.Grid
        {...(isVertical ? { columns: 1 } : { rows: 1, rowHeight: LAYER_TILE_HEIGHT })}
        data={layerIds}
        renderItem={renderTile}
        rowGap={TILE_GAP}
        columnGap={TILE_GAP}
        scrollableRef={scrollRef}
        // While enabled, auto-scroll runs a callback every frame, even when nothing is dragged.
        autoScrollEnabled={layerIds.length * tileStride - TILE_GAP > visibleLength + 1}
        autoScrollDirection={isVertical ? 'vertical' : 'horizontal'}
        autoScrollActivationOffset={40}
        overDrag={isVertical ? 'vertical' : 'horizontal'}
        dragActivationDelay={300}
        activeItemScale={1}
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => haptics.playHaptic('impact')}
        onDragEnd={({ key, toIndex }) =>
          dispatch(editAfterPreview((drawing) => reorderLayer(drawing, key, toIndex)))
        }
      />
    </Animated.ScrollView>
  );
}

export function LayerStrip({ isVertical }: { readonly isVertical: boolean }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const canMerge = useAppSelector((state) => selectDisc(state).layers.length > 1);
  const openMergeSheet = (): void => {
    // The sheet reads the layers once, when it mounts.
    dispatch(confirmPanel());
    navigation.navigate('Merge');
  };
  return (
    <View style={isVertical ? styles.column : styles.row}>
      <LayerList isVertical={isVertical} />
      <View style={[styles.actions, !isVertical && styles.rowActions]}>
        <IconButton
          label="Add layer"
          icon={Plus}
          variant="quiet"
          onPress={() => dispatch(editAfterPreview(addLayer))}
          style={styles.addButton}
        />
        <ToolButton
          label="Merge"
          icon={Merge}
          isDisabled={!canMerge}
          onPress={openMergeSheet}
          style={styles.mergeButton}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: TILE_GAP,
    paddingHorizontal: SPACING.md - 2,
    height: LAYER_TILE_HEIGHT,
    marginBottom: 6,
  },
  column: { flexShrink: 1, alignItems: 'center', gap: TILE_GAP },
  horizontalList: {
    flexGrow: 0,
    flexShrink: 1,
    height: LAYER_TILE_HEIGHT,
    borderRadius: LAYER_TILE_HEIGHT / 2,
  },
  verticalList: {
    flexGrow: 0,
    flexShrink: 1,
    width: LAYER_TILE_WIDTH,
    borderRadius: LAYER_TILE_HEIGHT / 2,
  },
  actions: { flexDirection: 'row', alignItems: 'center' },
  rowActions: { flexGrow: 1, justifyContent: 'space-between' },
  addButton: { borderWidth: 1.2, borderStyle: 'dashed', borderColor: colors.textMuted },
  mergeButton: { flexGrow: 0, flexBasis: 44 },
}));

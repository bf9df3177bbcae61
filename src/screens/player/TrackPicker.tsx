import FileMusic from 'lucide-react-native/icons/file-music';
import Music from 'lucide-react-native/icons/music';
import X from 'lucide-react-native/icons/x';
import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { BUILT_IN_TRACKS } from '../../model/music';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCurrentTrack } from '../../store/music/musicSelectors';
import { chooseTrack } from '../../store/music/musicThunks';
import { Chip } from '../../ui/Chip';
import { SPACING } from '../../ui/theme';
import { useWindowClass } from '../../ui/useWindowClass';

const OFF_ID = 'off';
const FIXED_OPTIONS = [
  { id: OFF_ID, title: 'Off', icon: X },
  ...BUILT_IN_TRACKS.map((track) => ({ ...track, icon: Music })),
];

interface TrackPickerProps {
  /** In a sheet the chips always form one row. */
  readonly isInSheet?: boolean;
  readonly isDisabled?: boolean;
  /** Called after another track has been chosen. */
  readonly onChange?: () => void;
}

/** One chip for each track: a scrolling row, or wrapped rows in a tablet's side panel. */
export function TrackPicker({ isInSheet, isDisabled, onChange }: TrackPickerProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isLandscape, isTablet } = useWindowClass();
  const isMotionReduced = useReducedMotion();
  const importedTracks = useAppSelector((state) => state.music.importedTracks);
  const chosenId = useAppSelector((state) => selectCurrentTrack(state)?.id ?? OFF_ID);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [rowWidth, setRowWidth] = useState(0);
  const [layoutById, setLayoutById] = useState<Record<string, LayoutRectangle>>({});

  const chosenLayout = layoutById[chosenId];
  useEffect(() => {
    if (!chosenLayout) return;
    const x = Math.max(0, chosenLayout.x + (chosenLayout.width - rowWidth) / 2);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [chosenLayout, rowWidth, isMotionReduced]);

  const isWrapped = isLandscape && isTablet && !isInSheet;
  const options = [
    ...FIXED_OPTIONS,
    ...importedTracks.map((track) => ({ ...track, icon: FileMusic })),
  ];
  const chips = (
    <View
      role="radiogroup"
      aria-label="Music"
      style={[styles.chips, isWrapped && styles.wrappedChips]}
    >
      {options.map(({ id, title, icon }) => (
        <Chip
          key={id}
          role="radio"
          label={title}
          icon={icon}
          isChecked={id === chosenId}
          isRaised={isInSheet}
          isDisabled={isDisabled}
          onPress={() => {
            void dispatch(chooseTrack(id === OFF_ID ? null : id));
            if (id !== chosenId) onChange?.();
          }}
          onLayout={({ nativeEvent: { layout } }) =>
            setLayoutById((layouts) => ({ ...layouts, [id]: layout }))
          }
        />
      ))}
    </View>
  );
  if (isWrapped) return chips;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent: { layout } }) => setRowWidth(layout.width)}
      style={[styles.row, isInSheet && styles.sheetRow]}
      contentContainerStyle={styles.rowContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  // Scrolls under the sheet's padding, up to its edges.
  sheetRow: { marginHorizontal: -SPACING.lg },
  rowContent: { flexGrow: 1, justifyContent: 'center' },
  chips: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  wrappedChips: { flexWrap: 'wrap', justifyContent: 'center' },
});

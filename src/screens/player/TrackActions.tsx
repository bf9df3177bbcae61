import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ImportedTrack } from '../../model/music';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { importMusic } from '../../store/music/importMusic';
import { selectCurrentImportedTrack } from '../../store/music/musicSelectors';
import { followsGearToggled } from '../../store/music/musicSlice';
import { removeTrack } from '../../store/music/musicThunks';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { SwitchRow } from '../../ui/SwitchRow';
import { MIN_TARGET_SIZE, SPACING, useTheme } from '../../ui/theme';
import { useWindowClass } from '../../ui/useWindowClass';

// A SwitchRow fills its parent, so the parent needs a width.
const SWITCH_WIDTH = 64;
const LABEL_WIDTH = 92;

function RemoveTrackButton({ track }: { readonly track: ImportedTrack }): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        label="Remove"
        icon={Trash}
        variant="quiet"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Remove this track?"
          message={`“${track.title}” will be removed from the app. Your original file stays where it is.`}
          actions={[
            {
              label: 'Remove track',
              variant: 'danger',
              onPress: () => void dispatch(removeTrack(track)),
            },
          ]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Import music and, while an imported track is chosen, its options. */
export function TrackActions(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { isShort } = useWindowClass();
  const { fontScale } = useWindowDimensions();
  const isCopying = useAppSelector((state) => state.music.importStatus === 'copying');
  const track = useAppSelector(selectCurrentImportedTrack);

  if (isCopying) {
    return (
      <View role="status" style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText variant="label" color="textMuted">
          Importing music…
        </AppText>
      </View>
    );
  }
  const ImportButton = track && isShort ? IconButton : Button;
  return (
    <View style={[styles.row, track && styles.spreadRow]}>
      <ImportButton
        label="Import music"
        icon={Plus}
        variant="plain"
        onPress={() => void dispatch(importMusic())}
      />
      {track && (
        <View style={styles.options}>
          <View style={{ width: SWITCH_WIDTH + LABEL_WIDTH * Math.min(fontScale, 2) }}>
            <SwitchRow
              label="Follow gear"
              isOn={track.followsGear}
              onChange={() => dispatch(followsGearToggled(track.id))}
            />
          </View>
          <RemoveTrackButton key={track.id} track={track} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  spreadRow: { justifyContent: 'space-between' },
  options: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

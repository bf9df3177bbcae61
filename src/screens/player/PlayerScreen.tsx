import { useFocusEffect } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useCallback } from 'react';
import { ScrollView, View } from 'react-native';

import { hasVisiblePaint } from '../../model/disc';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { musicErrorDismissed } from '../../store/music/musicSlice';
import { resolveCurrentTrack } from '../../store/music/musicThunks';
import { stopPlayback } from '../../store/playback/playbackThunks';
import { IconButton } from '../../ui/Button';
import { Screen, ScreenHeader } from '../../ui/Screen';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { useWindowClass } from '../../ui/useWindowClass';
import { useAppNavigation } from '../navigation';
import { GearPicker } from './GearPicker';
import { MusicErrorNotice } from './MusicErrorNotice';
import { NothingToPlay } from './NothingToPlay';
import { PlayerDisc } from './PlayerDisc';
import { TrackActions } from './TrackActions';
import { TrackPicker } from './TrackPicker';
import { TransportControls } from './TransportControls';

export function PlayerScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { isLandscape, isShort } = useWindowClass();
  const hasPaint = useAppSelector((state) => hasVisiblePaint(state.document.disc));

  useFocusEffect(
    useCallback(() => {
      // Reports a missing music file before the user presses Play.
      void dispatch(resolveCurrentTrack());
      return () => {
        dispatch(stopPlayback());
        dispatch(musicErrorDismissed());
      };
    }, [dispatch]),
  );

  const header = (
    <ScreenHeader title="Player">
      <IconButton
        label="Export"
        icon={Share}
        onPress={() => navigation.navigate('Export', { source: 'disc' })}
      />
    </ScreenHeader>
  );
  if (!hasPaint) {
    return (
      <Screen>
        {header}
        <NothingToPlay />
      </Screen>
    );
  }

  const rowGap = isShort ? SPACING.sm - 2 : SPACING.md;
  return (
    <Screen>
      {!isLandscape && header}
      <View style={[styles.fill, isLandscape && styles.row]}>
        <View style={styles.fill}>
          <PlayerDisc />
          <MusicErrorNotice />
        </View>
        <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
          {isLandscape && header}
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.controls, { rowGap, paddingBottom: rowGap }]}
          >
            <View style={styles.column}>
              <GearPicker />
            </View>
            <TransportControls />
            <TrackPicker />
            <View style={styles.column}>
              <TrackActions />
            </View>
          </ScrollView>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePanel: {
    width: '50%',
    minWidth: 320,
    maxWidth: 400,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  bottomPanel: { maxHeight: '60%' },
  controls: { flexGrow: 1, justifyContent: 'center' },
  column: { width: '100%', maxWidth: 560, alignSelf: 'center' },
}));

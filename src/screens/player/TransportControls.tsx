import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsPlaying } from '../../store/playback/playbackSelectors';
import { startPlayback, stopPlayback } from '../../store/playback/playbackThunks';
import { settingsChanged } from '../../store/settingsSlice';
import { IconButton } from '../../ui/Button';
import { useHaptics } from '../../ui/haptics';
import { ToolButton } from '../../ui/ToolButton';
import { useWindowClass } from '../../ui/useWindowClass';
import { StrobeControl } from './StrobeControl';

const TOGGLE_WIDTH = 64;

export function TransportControls(): ReactElement {
  const dispatch = useAppDispatch();
  const haptics = useHaptics();
  const { isShort } = useWindowClass();
  const isPlaying = useAppSelector(selectIsPlaying);
  const isLoopOn = useAppSelector((state) => state.settings.isLoopOn);

  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <ToolButton
          role="switch"
          label="Loop"
          icon={Repeat}
          isChecked={isLoopOn}
          onPress={() => dispatch(settingsChanged({ isLoopOn: !isLoopOn }))}
          style={styles.toggle}
        />
      </View>
      <IconButton
        label={isPlaying ? 'Stop' : 'Play'}
        icon={isPlaying ? Square : Play}
        isIconFilled
        variant="primary"
        size={isShort ? 56 : 72}
        onPress={() => {
          haptics.playHaptic('impact');
          dispatch(isPlaying ? stopPlayback() : startPlayback());
        }}
      />
      <View style={styles.side}>
        <StrobeControl toggleStyle={styles.toggle} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  side: {
    flex: 1,
    maxWidth: 180,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  toggle: { flexGrow: 0, flexShrink: 1, flexBasis: TOGGLE_WIDTH },
});

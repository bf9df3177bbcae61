import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AnimatedFormat } from '../../export/frameSchedule';
import { VIDEO_DURATIONS_S } from '../../store/export/exportOptions';
import { selectAnimationPlan } from '../../store/export/exportSelectors';
import { exportJobChanged } from '../../store/export/exportSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { SPACING } from '../../ui/theme';
import { useWindowClass } from '../../ui/useWindowClass';
import { TrackPicker } from '../player/TrackPicker';
import { describeSmooth } from './exportText';
import { useExportOptions } from './useExportOptions';
import { VideoSizeControl } from './VideoSizeControl';

const DURATION_OPTIONS = VIDEO_DURATIONS_S.map((value) => ({
  value,
  label: value === null ? '1 turn' : `${value} s`,
}));

export function AnimationOptions({ format }: { readonly format: AnimatedFormat }): ReactElement {
  const dispatch = useAppDispatch();
  const { options, changeOptions, isDisabled } = useExportOptions();
  const { isLandscape, isShort } = useWindowClass();
  // Otherwise Smooth would be out of view on a phone in landscape.
  const isSideBySide = isLandscape && isShort;
  const plan = useAppSelector(selectAnimationPlan);
  // A Strobe GIF has one frame per step at any frame rate.
  const hasSmooth = plan && !(format === 'gif' && plan.motion.strobeStepCount !== null);
  return (
    <>
      {format === 'mp4' && (
        <>
          <View style={[styles.controls, isSideBySide && styles.row]}>
            <VideoSizeControl style={isSideBySide && styles.threeWide} />
            <SegmentedControl
              label="Video length"
              options={DURATION_OPTIONS}
              value={options.videoDurationS}
              onChange={(videoDurationS) => changeOptions({ videoDurationS })}
              isDisabled={isDisabled}
              style={isSideBySide && styles.fourWide}
            />
          </View>
          <TrackPicker
            isInSheet
            isDisabled={isDisabled}
            onChange={() => dispatch(exportJobChanged({ status: 'idle' }))}
          />
        </>
      )}
      {hasSmooth && (
        <SwitchRow
          label="Smooth"
          description={describeSmooth(format, plan)}
          isOn={plan.isSmooth}
          onChange={(isSmooth) => changeOptions({ isSmooth })}
          isDisabled={isDisabled}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  threeWide: { flex: 3 },
  fourWide: { flex: 4 },
});

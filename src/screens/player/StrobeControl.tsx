import Aperture from 'lucide-react-native/icons/aperture';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AccessibilityInfo, type StyleProp, type ViewStyle } from 'react-native';

import { STROBE_STEP_COUNT_RANGE } from '../../model/ranges';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectStrobeStepCount } from '../../store/playback/playbackSelectors';
import { setStrobeStepCount } from '../../store/playback/playbackThunks';
import { settingsChanged } from '../../store/settingsSlice';
import { IconButton } from '../../ui/Button';
import { useHaptics } from '../../ui/haptics';
import { ToolButton } from '../../ui/ToolButton';
import { useWindowClass } from '../../ui/useWindowClass';

interface StrobeControlProps {
  readonly toggleStyle: StyleProp<ViewStyle>;
}

/** The Strobe switch. While it is on, it shows the step count between two buttons that change it. */
export function StrobeControl({ toggleStyle }: StrobeControlProps): ReactElement {
  const dispatch = useAppDispatch();
  const haptics = useHaptics();
  const stepCount = useAppSelector(selectStrobeStepCount);
  const { isNarrow } = useWindowClass();
  const isOn = stepCount !== null;
  const stepCaption = isNarrow ? `×${stepCount}` : `${stepCount} steps`;

  function changeStepCount(nextStepCount: number): void {
    haptics.playHaptic('selection');
    dispatch(setStrobeStepCount(nextStepCount));
    AccessibilityInfo.announceForAccessibility(`${nextStepCount} steps`);
  }

  return (
    <>
      {isOn && (
        <IconButton
          label="Fewer steps"
          icon={Minus}
          variant="plain"
          isDisabled={stepCount <= STROBE_STEP_COUNT_RANGE.min}
          onPress={() => changeStepCount(stepCount - 1)}
        />
      )}
      <ToolButton
        role="switch"
        label="Strobe"
        caption={isOn ? stepCaption : undefined}
        accessibilityHint={isOn ? `${stepCount} steps per turn` : 'Plays the disc frame by frame'}
        icon={Aperture}
        isChecked={isOn}
        onPress={() => dispatch(settingsChanged({ isStrobeOn: !isOn }))}
        style={toggleStyle}
      />
      {isOn && (
        <IconButton
          label="More steps"
          icon={Plus}
          variant="plain"
          isDisabled={stepCount >= STROBE_STEP_COUNT_RANGE.max}
          onPress={() => changeStepCount(stepCount + 1)}
        />
      )}
    </>
  );
}

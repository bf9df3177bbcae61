import type { ReactElement } from 'react';

import { SPIN_SPEED_RANGE, STROBE_STEP_COUNT_RANGE } from '../../../model/ranges';
import { getStrobeStepCount } from '../../../model/symmetryOrder';
import { discPropertiesChanged } from '../../../store/documentSlice';
import { selectDisc } from '../../../store/editor/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { settingsChanged } from '../../../store/settingsSlice';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SliderField } from '../../../ui/SliderField';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useWindowClass } from '../../../ui/useWindowClass';
import { PanelFrame } from './PanelFrame';

const DIRECTION_OPTIONS = [
  { value: -1, label: 'Turn left' },
  { value: 1, label: 'Turn right' },
] as const;
const HEADER_CONTROL_WIDTH = 164;

export function SpinMenu(): ReactElement {
  const dispatch = useAppDispatch();
  const { spinSpeedDegPerS, spinDirection, isSectorGuideOn } = useAppSelector(
    (state) => state.settings,
  );
  const sectorCount = useAppSelector((state) => getStrobeStepCount(selectDisc(state)));
  const { isLandscape } = useWindowClass();
  const directionControl = (
    <SegmentedControl
      label="Direction"
      options={DIRECTION_OPTIONS}
      value={spinDirection}
      onChange={(direction) => dispatch(settingsChanged({ spinDirection: direction }))}
      style={!isLandscape && { width: HEADER_CONTROL_WIDTH }}
    />
  );
  // Below the disc there is room for only three rows, so the direction joins the header.
  return (
    <PanelFrame title="Spin" canCancel={false} headerAction={!isLandscape && directionControl}>
      <SliderField
        label="Speed"
        caption="Speed"
        unit="°/s"
        range={SPIN_SPEED_RANGE}
        value={spinSpeedDegPerS}
        onChange={(speed) => dispatch(settingsChanged({ spinSpeedDegPerS: speed }))}
      />
      {isLandscape && directionControl}
      <SwitchRow
        label="Frame guides"
        isOn={isSectorGuideOn}
        onChange={(isOn) => dispatch(settingsChanged({ isSectorGuideOn: isOn }))}
      />
      {isSectorGuideOn && (
        <SliderField
          label="Frames"
          caption="Frames"
          range={STROBE_STEP_COUNT_RANGE}
          value={sectorCount}
          onChange={(strobeStepCount) => dispatch(discPropertiesChanged({ strobeStepCount }))}
        />
      )}
    </PanelFrame>
  );
}

import type { ReactElement } from 'react';

import { GEARS } from '../../model/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settingsSlice';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING, useTheme } from '../../ui/theme';

const OPTIONS = GEARS.map((gear) => ({ value: gear, label: `Gear ${gear}` }));

export function GearPicker(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const currentGear = useAppSelector((state) => state.settings.gear);
  return (
    <SegmentedControl
      label="Speed"
      options={OPTIONS}
      value={currentGear}
      onChange={(gear) => dispatch(settingsChanged({ gear }))}
      style={{ marginHorizontal: SPACING.lg, backgroundColor: colors.surface }}
    />
  );
}

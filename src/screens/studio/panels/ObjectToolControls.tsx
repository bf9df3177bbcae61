import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ungroup from 'lucide-react-native/icons/ungroup';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAINT_COLORS } from '../../../model/colors';
import type { ObjectEdit } from '../../../model/objectEdits';
import {
  COPY_COUNT_RANGE,
  ROTATION_RANGE,
  ROW_ANGLE_RANGE,
  ROW_SIDE_COUNT_RANGE,
  SCALE_RANGE,
} from '../../../model/ranges';
import type { Stroke } from '../../../model/records';
import { clampScaleFactor, type Motion } from '../../../model/strokeCopies';
import { panelChanged, type ObjectPanel } from '../../../store/editor/editorSlice';
import { selectNextObject } from '../../../store/editor/panelThunks';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { ColorSwatches } from '../../../ui/ColorSwatches';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { FieldCaption, SliderField } from '../../../ui/SliderField';
import { SPACING } from '../../../ui/theme';
import { useWindowClass } from '../../../ui/useWindowClass';
import { PanelNote } from './PanelFrame';

const MOTION_OPTIONS: readonly { value: Motion; label: string }[] = [
  { value: 'none', label: 'None' },
  { value: 'bounce', label: 'Bounce' },
  { value: 'pulse', label: 'Pulse' },
  { value: 'spin', label: 'Spin' },
  { value: 'rainbow', label: 'Rainbow' },
];

export interface ObjectToolControlsProps {
  readonly panel: ObjectPanel;
  /** The selected strokes, without the pending edit. Never empty. */
  readonly strokes: readonly Stroke[];
}

function SelectionButtons({ panel, strokes }: ObjectToolControlsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { selection } = panel;
  const canToggleGroup = strokes.length > 1 || !selection.includesGroup;
  return (
    <View style={styles.buttonRow}>
      {canToggleGroup && (
        <Button
          label={selection.includesGroup ? 'Just this one' : 'Whole group'}
          icon={Ungroup}
          variant="plain"
          onPress={() =>
            dispatch(
              panelChanged({
                ...panel,
                selection: { ...selection, includesGroup: !selection.includesGroup },
              }),
            )
          }
        />
      )}
      <Button
        label="Next object"
        icon={ChevronRight}
        variant="plain"
        onPress={() => dispatch(selectNextObject())}
      />
    </View>
  );
}

export function ObjectToolControls({ panel, strokes }: ObjectToolControlsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isLandscape, isNarrow } = useWindowClass();
  const hasMotionCaption = !isLandscape && !isNarrow;
  const { tool, edit } = panel;
  const updateEdit = (changes: Partial<ObjectEdit>): void => {
    dispatch(panelChanged({ ...panel, edit: { ...edit, ...changes } }));
  };
  const { transform, colorIndex } = strokes[0]!;

  switch (tool) {
    case 'move':
      return (
        <>
          <PanelNote>{`${strokes.length > 1 ? `Group of ${strokes.length}. ` : ''}Drag on the disc to move it.`}</PanelNote>
          <SelectionButtons panel={panel} strokes={strokes} />
        </>
      );
    case 'copy':
      return <PanelNote>Drag on the disc to place the copy.</PanelNote>;
    case 'central':
      return <PanelNote>Adds a copy on the opposite side of the center.</PanelNote>;
    case 'rotate':
      return (
        <SliderField
          label="Angle"
          unit="°"
          range={ROTATION_RANGE}
          value={edit.rotationDeg}
          onChange={(rotationDeg) => updateEdit({ rotationDeg })}
        />
      );
    case 'resize':
      return (
        <>
          <SliderField
            label="Scale"
            unit="×"
            range={SCALE_RANGE}
            value={Number((transform.scale * edit.scaleFactor).toFixed(2))}
            onChange={(scale) =>
              updateEdit({ scaleFactor: clampScaleFactor(strokes, scale / transform.scale) })
            }
          />
          <PanelNote>Or drag the handle on the disc.</PanelNote>
        </>
      );
    case 'radial':
      return (
        <>
          <SliderField
            label="Count"
            caption="Count"
            range={COPY_COUNT_RANGE}
            value={edit.radialCount}
            onChange={(radialCount) => updateEdit({ radialCount })}
          />
          <View style={styles.motionRow}>
            {hasMotionCaption && <FieldCaption>Motion</FieldCaption>}
            <SegmentedControl
              label="Motion"
              options={MOTION_OPTIONS}
              value={edit.motion}
              onChange={(motion) => updateEdit({ motion })}
              style={styles.motionControl}
            />
          </View>
        </>
      );
    case 'row':
      return (
        <>
          <SliderField
            label="Angle"
            caption="Angle"
            unit="°"
            range={ROW_ANGLE_RANGE}
            value={edit.rowAngleDeg}
            onChange={(rowAngleDeg) => updateEdit({ rowAngleDeg })}
          />
          <SliderField
            label="Count per side"
            caption="Per side"
            range={ROW_SIDE_COUNT_RANGE}
            value={edit.rowSideCount}
            onChange={(rowSideCount) => updateEdit({ rowSideCount })}
          />
        </>
      );
    case 'recolor':
      return (
        <ColorSwatches
          label="New paint"
          colors={PAINT_COLORS}
          columnCount={isLandscape ? 6 : undefined}
          selectedIndex={edit.colorIndex ?? colorIndex}
          onSelect={(index) => updateEdit({ colorIndex: index })}
        />
      );
  }
}

const styles = StyleSheet.create({
  motionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  motionControl: { flex: 1 },
  buttonRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});

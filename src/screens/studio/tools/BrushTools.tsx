import Droplets from 'lucide-react-native/icons/droplets';
import Eraser from 'lucide-react-native/icons/eraser';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PAINT_COLORS } from '../../../model/colors';
import { BRUSH_SIZE_RANGE } from '../../../model/ranges';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { settingsChanged } from '../../../store/settingsSlice';
import { AppText } from '../../../ui/AppText';
import { ColorSwatches } from '../../../ui/ColorSwatches';
import { Slider } from '../../../ui/Slider';
import { ToolButton, ToolGroup } from '../../../ui/ToolButton';
import { useWindowClass } from '../../../ui/useWindowClass';

const TOOLS = [
  { tool: 'ink', label: 'Ink', icon: PenLine },
  { tool: 'glow', label: 'Glow', icon: Sparkles },
  { tool: 'fling', label: 'Fling', icon: Droplets },
  { tool: 'eraser', label: 'Erase', icon: Eraser },
] as const;

interface StyleProps {
  readonly style?: StyleProp<ViewStyle>;
}

export function BrushKindTools({ style }: StyleProps): ReactElement {
  const dispatch = useAppDispatch();
  const selectedTool = useAppSelector((state) => state.settings.tool);
  return (
    <ToolGroup radioLabel="Brush" style={style}>
      {TOOLS.map(({ tool, ...buttonProps }) => (
        <ToolButton
          key={tool}
          role="radio"
          isChecked={tool === selectedTool}
          onPress={() => dispatch(settingsChanged({ tool }))}
          {...buttonProps}
        />
      ))}
    </ToolGroup>
  );
}

export function BrushSizeSlider({ style }: StyleProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isNarrow } = useWindowClass();
  const sizePt = useAppSelector((state) => state.settings.brushSizePt);
  return (
    <View style={[styles.sliderRow, style]}>
      <Slider
        label="Brush size"
        range={BRUSH_SIZE_RANGE}
        value={sizePt}
        isTapered
        onChange={(brushSizePt) => dispatch(settingsChanged({ brushSizePt }))}
      />
      <AppText
        aria-hidden
        variant="footnote"
        maxFontSizeMultiplier={1.2}
        style={[styles.sizeText, isNarrow && styles.narrowSizeText]}
      >
        {isNarrow ? sizePt : `${sizePt} pt`}
      </AppText>
    </View>
  );
}

export function PaintSwatches({ columnCount }: { readonly columnCount?: number }): ReactElement {
  const dispatch = useAppDispatch();
  const selectedIndex = useAppSelector((state) => state.settings.paintColorIndex);
  const isErasing = useAppSelector((state) => state.settings.tool === 'eraser');
  return (
    <ColorSwatches
      label="Paint"
      colors={PAINT_COLORS}
      columnCount={columnCount}
      selectedIndex={isErasing ? null : selectedIndex}
      // Picking a paint means that the user is done erasing.
      onSelect={(paintColorIndex) =>
        dispatch(settingsChanged({ paintColorIndex, ...(isErasing && { tool: 'ink' }) }))
      }
    />
  );
}

const styles = StyleSheet.create({
  sliderRow: { flexDirection: 'row', alignItems: 'center' },
  sizeText: { minWidth: 38, fontWeight: '600', fontVariant: ['tabular-nums'], textAlign: 'center' },
  narrowSizeText: { minWidth: 20 },
});

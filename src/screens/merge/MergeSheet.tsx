import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { mergeLayers } from '../../model/layerEdits';
import type { Layer } from '../../model/records';
import { selectDisc } from '../../store/editor/editorSelectors';
import { editDrawing } from '../../store/editor/editThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useWindowClass } from '../../ui/useWindowClass';
import { LayersThumbnail } from '../canvas/LayersThumbnail';
import { useAppNavigation } from '../navigation';

interface LayerRowProps {
  readonly layer: Layer;
  readonly layerNumber: number;
  readonly isChecked: boolean;
  readonly onToggle: () => void;
}

function LayerRow({ layer, layerNumber, isChecked, onToggle }: LayerRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const layers = useMemo(() => [layer], [layer]);
  const note = !layer.isVisible ? 'Hidden' : layer.strokes.length === 0 ? 'Empty' : undefined;
  return (
    <Touchable
      role="checkbox"
      label={`Layer ${layerNumber}`}
      accessibilityHint={note}
      isChecked={isChecked}
      onPress={onToggle}
      style={[styles.row, isChecked && styles.checkedRow]}
    >
      <LayersThumbnail layers={layers} size={42} isDimmed={!layer.isVisible} />
      <AppText variant="label" style={styles.rowTitle}>
        Layer {layerNumber}
      </AppText>
      {note && (
        <AppText variant="footnote" color="textMuted">
          {note}
        </AppText>
      )}
      <View style={[styles.checkbox, isChecked && styles.checkedCheckbox]}>
        {isChecked && <Check size={16} color={colors.onAccent} strokeWidth={3} />}
      </View>
    </Touchable>
  );
}

function describeMerge(layers: readonly Layer[], checkedLayers: readonly Layer[]): string {
  if (checkedLayers.length < 2) return 'Tick two or more layers to make them one.';
  const summary = `${checkedLayers.length} layers become layer ${layers.indexOf(checkedLayers[0]!) + 1}.`;
  return checkedLayers.every((layer) => layer.isVisible)
    ? summary
    : `${summary} Hidden paint will show.`;
}

export function MergeSheet(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { isShort, isLandscape } = useWindowClass();
  // The sheet fades out after the merge, and keeps showing the layers as they were.
  const [layers] = useState(useAppSelector((state) => selectDisc(state).layers));
  const [checkedIds, setCheckedIds] = useState<readonly string[]>([]);
  const checkedLayers = useMemo(
    () => layers.filter(({ id }) => checkedIds.includes(id)),
    [layers, checkedIds],
  );

  const toggleLayer = (layerId: string): void =>
    setCheckedIds((ids) =>
      ids.includes(layerId) ? ids.filter((id) => id !== layerId) : [...ids, layerId],
    );
  const merge = (): void => {
    if (dispatch(editDrawing((drawing) => mergeLayers(drawing, checkedIds)))) navigation.goBack();
  };
  return (
    <Sheet
      title="Merge"
      onClose={() => navigation.goBack()}
      preview={
        <LayersThumbnail
          layers={checkedLayers.length > 0 ? checkedLayers : layers}
          isDimmed={checkedLayers.length === 0}
          size={isShort && !isLandscape ? 128 : 200}
        />
      }
      footer={
        <>
          <AppText variant="footnote" color="textMuted" isCentered aria-live="polite">
            {describeMerge(layers, checkedLayers)}
          </AppText>
          <Button
            label="Sure"
            variant="primary"
            isDisabled={checkedLayers.length < 2}
            onPress={merge}
          />
        </>
      }
    >
      {layers.map((layer, index) => (
        <LayerRow
          key={layer.id}
          layer={layer}
          layerNumber={index + 1}
          isChecked={checkedIds.includes(layer.id)}
          onToggle={() => toggleLayer(layer.id)}
        />
      ))}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 5,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceRaised,
  },
  checkedRow: { backgroundColor: colors.accentTint, borderColor: colors.accentEdge },
  rowTitle: { flex: 1 },
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  checkedCheckbox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

import type { ReactElement } from 'react';

import { ROTATION_RANGE, TRANSLATION_RANGE } from '../../../model/ranges';
import { selectDisc } from '../../../store/editor/editorSelectors';
import { panelChanged, type LayerPanel } from '../../../store/editor/editorSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { SliderField } from '../../../ui/SliderField';
import { PanelNote } from './PanelFrame';

export function LayerToolControls({ panel }: { readonly panel: LayerPanel }): ReactElement {
  const dispatch = useAppDispatch();
  const layerCount = useAppSelector((state) => selectDisc(state).layers.length);
  const { translation } = panel;
  const updatePanel = (changes: Partial<LayerPanel>): void => {
    dispatch(panelChanged({ ...panel, ...changes }));
  };

  switch (panel.tool) {
    case 'move':
      return (
        <>
          <SliderField
            label="Across"
            caption="Across"
            unit="pt"
            range={TRANSLATION_RANGE}
            value={translation.x}
            onChange={(x) => updatePanel({ translation: { ...translation, x } })}
          />
          <SliderField
            label="Down"
            caption="Down"
            unit="pt"
            range={TRANSLATION_RANGE}
            value={translation.y}
            onChange={(y) => updatePanel({ translation: { ...translation, y } })}
          />
        </>
      );
    case 'rotate':
      return (
        <>
          <SliderField
            label="Angle"
            unit="°"
            range={ROTATION_RANGE}
            value={panel.rotationDeg}
            onChange={(rotationDeg) => updatePanel({ rotationDeg })}
          />
          <PanelNote>Turns the strokes. The mirror axes stay.</PanelNote>
        </>
      );
    case 'offset':
      return (
        <>
          <SliderField
            label="Offset angle"
            unit="°"
            range={ROTATION_RANGE}
            value={panel.offsetDeg}
            onChange={(offsetDeg) => updatePanel({ offsetDeg })}
          />
          {panel.offsetDeg === 0 ? (
            <PanelNote>Turns the whole layer with its mirror axes.</PanelNote>
          ) : (
            <Button
              label="Reset to 0°"
              variant="plain"
              onPress={() => updatePanel({ offsetDeg: 0 })}
            />
          )}
        </>
      );
    case 'order':
      return (
        <>
          <SliderField
            label="Position"
            range={{ min: 1, max: layerCount, step: 1 }}
            value={panel.targetIndex + 1}
            onChange={(position) => updatePanel({ targetIndex: position - 1 })}
          />
          <PanelNote>Higher numbers cover lower ones.</PanelNote>
        </>
      );
  }
}

import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Move from 'lucide-react-native/icons/move';
import Radius from 'lucide-react-native/icons/radius';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { deleteLayer, duplicateLayer, findLayerIndex } from '../../../model/layerEdits';
import { selectActiveLayer, selectDisc } from '../../../store/editor/editorSelectors';
import { panelChanged, type LayerPanel } from '../../../store/editor/editorSlice';
import { editDrawing } from '../../../store/editor/editThunks';
import { editAfterPreview, selectNextObject } from '../../../store/editor/panelThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { IconButton } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { LayerToolControls } from './LayerToolControls';
import { PanelFrame } from './PanelFrame';
import { PanelTool } from './PanelTool';

const TOOLS = [
  { tool: 'move', label: 'Move', icon: Move },
  { tool: 'rotate', label: 'Rotate', icon: RotateCw },
  { tool: 'offset', label: 'Offset', icon: Radius },
  { tool: 'order', label: 'Order', icon: ArrowUpDown },
] as const;

export function LayerMenu({ panel }: { readonly panel: LayerPanel }): ReactElement {
  const dispatch = useAppDispatch();
  const layer = useAppSelector(selectActiveLayer);
  const layerNumber = useAppSelector((state) => findLayerIndex(selectDisc(state), layer.id) + 1);
  const hasOtherLayers = useAppSelector((state) => selectDisc(state).layers.length > 1);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <PanelFrame
      title={`Layer ${layerNumber}`}
      headerAction={
        <IconButton
          label="Delete"
          icon={Trash}
          variant="quiet"
          onPress={() => setIsConfirmingDelete(true)}
        />
      }
      tools={
        <>
          <PanelTool
            label="Duplicate"
            icon={Copy}
            onPress={() =>
              dispatch(editAfterPreview((drawing) => duplicateLayer(drawing, layer.id)))
            }
          />
          {TOOLS.map(({ tool, ...buttonProps }) => (
            <PanelTool
              key={tool}
              role="radio"
              isChecked={tool === panel.tool}
              isDisabled={tool === 'order' && !hasOtherLayers}
              onPress={() => dispatch(panelChanged({ ...panel, tool }))}
              {...buttonProps}
            />
          ))}
          <PanelTool
            label="Select an object"
            caption="Select"
            icon={MousePointerClick}
            isDisabled={!layer.isVisible || layer.strokes.length === 0}
            onPress={() => dispatch(selectNextObject())}
          />
        </>
      }
    >
      <LayerToolControls key={panel.tool} panel={panel} />
      {isConfirmingDelete && (
        <Dialog
          title={`Delete layer ${layerNumber}?`}
          message="Its paint goes with it. Undo brings it back."
          actions={[
            {
              label: 'Delete layer',
              variant: 'danger',
              onPress: () => dispatch(editDrawing((drawing) => deleteLayer(drawing, layer.id))),
            },
          ]}
          onDismiss={() => setIsConfirmingDelete(false)}
        />
      )}
    </PanelFrame>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import Move from 'lucide-react-native/icons/move';
import Orbit from 'lucide-react-native/icons/orbit';
import Palette from 'lucide-react-native/icons/palette';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scaling from 'lucide-react-native/icons/scaling';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { selectSelectedStrokes } from '../../../store/editor/editorSelectors';
import type { ObjectPanel, ObjectTool } from '../../../store/editor/editorSlice';
import { chooseObjectTool, deleteSelectedObject } from '../../../store/editor/panelThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { IconButton } from '../../../ui/Button';
import { ObjectToolControls } from './ObjectToolControls';
import { PanelFrame } from './PanelFrame';
import { PanelTool } from './PanelTool';
import { useMotionPreview } from './useMotionPreview';

const TOOLS: Record<ObjectTool, { label: string; icon: LucideIcon }> = {
  copy: { label: 'Copy', icon: Copy },
  rotate: { label: 'Rotate', icon: RotateCw },
  move: { label: 'Move', icon: Move },
  resize: { label: 'Resize', icon: Scaling },
  radial: { label: 'Planets', icon: Orbit },
  central: { label: 'Central', icon: GitCommitHorizontal },
  row: { label: 'Near By', icon: Ellipsis },
  recolor: { label: 'Recolor', icon: Palette },
};

export function ObjectMenu({ panel }: { readonly panel: ObjectPanel }): ReactElement | null {
  const dispatch = useAppDispatch();
  const strokes = useAppSelector(selectSelectedStrokes);
  useMotionPreview();
  if (!strokes?.length) return null;
  return (
    <PanelFrame
      title={TOOLS[panel.tool].label}
      headerAction={
        <IconButton
          label="Delete"
          icon={Trash}
          variant="quiet"
          onPress={() => dispatch(deleteSelectedObject(panel))}
        />
      }
      tools={(Object.keys(TOOLS) as ObjectTool[]).map((tool) => (
        <PanelTool
          key={tool}
          role="radio"
          isChecked={tool === panel.tool}
          onPress={() => dispatch(chooseObjectTool(panel, tool))}
          {...TOOLS[tool]}
        />
      ))}
    >
      <ObjectToolControls key={panel.tool} panel={panel} strokes={strokes} />
    </PanelFrame>
  );
}

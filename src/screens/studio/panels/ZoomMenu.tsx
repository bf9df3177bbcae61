import type { ReactElement } from 'react';

import { ZOOM_RANGE } from '../../../model/ranges';
import { viewportChanged } from '../../../store/editor/editorSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SliderField } from '../../../ui/SliderField';
import { PanelFrame, PanelNote } from './PanelFrame';

/** Zoom has its own panel because two fingers on the disc already paint or twist. */
export function ZoomMenu(): ReactElement {
  const dispatch = useAppDispatch();
  const zoom = useAppSelector((state) => state.editor.viewport.zoom);
  return (
    <PanelFrame title="Zoom" canCancel={false}>
      <SliderField
        label="Zoom level"
        unit="×"
        range={ZOOM_RANGE}
        value={zoom}
        onChange={(nextZoom) => dispatch(viewportChanged({ zoom: nextZoom }))}
      />
      <PanelNote>Drag on the disc to look around, then tap Done to draw.</PanelNote>
    </PanelFrame>
  );
}

import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FULL_VIEWPORT } from '../../model/viewport';
import { panelChanged, viewportChanged } from '../../store/editor/editorSlice';
import { stepOneSector } from '../../store/editor/editThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { IconButton } from '../../ui/Button';

const FIRST_ZOOM = 2.5;
/** The corners of a small disc are too small for a button, so the buttons use the space beside it. */
const MAX_OUTSET = 36;

/** Zoom and the sector steps, in the corners that the disc leaves free. */
export function StageControls({ discSize }: { readonly discSize: number }): ReactElement | null {
  const dispatch = useAppDispatch();
  const isHidden = useAppSelector(
    ({ editor: { panel } }) => panel !== null && panel.kind !== 'spin',
  );
  const isZoomed = useAppSelector((state) => state.editor.viewport.zoom > 1);
  const hasSteps = useAppSelector((state) => state.settings.isSectorGuideOn);
  if (isHidden) return null;

  const openZoomPanel = (): void => {
    if (!isZoomed) dispatch(viewportChanged({ zoom: FIRST_ZOOM }));
    dispatch(panelChanged({ kind: 'zoom' }));
  };
  return (
    <View style={[styles.layer, { height: discSize, maxWidth: discSize + 2 * MAX_OUTSET }]}>
      {hasSteps && (
        <>
          <IconButton
            label="Previous frame"
            icon={StepBack}
            variant="secondary"
            onPress={() => dispatch(stepOneSector(-1))}
            style={[styles.top, styles.left]}
          />
          <IconButton
            label="Next frame"
            icon={StepForward}
            variant="secondary"
            onPress={() => dispatch(stepOneSector(1))}
            style={[styles.top, styles.right]}
          />
        </>
      )}
      {isZoomed && (
        <IconButton
          label="Reset zoom"
          icon={ZoomOut}
          variant="primary"
          onPress={() => dispatch(viewportChanged(FULL_VIEWPORT))}
          style={[styles.bottom, styles.left]}
        />
      )}
      <IconButton
        label="Zoom"
        icon={ZoomIn}
        variant="quiet"
        onPress={openZoomPanel}
        style={[styles.bottom, styles.right]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', pointerEvents: 'box-none' },
  top: { position: 'absolute', top: 0 },
  bottom: { position: 'absolute', bottom: 0 },
  left: { left: 6 },
  right: { right: 6 },
});

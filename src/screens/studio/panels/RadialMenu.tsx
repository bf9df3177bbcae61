import type { ReactElement } from 'react';

import { COPY_COUNT_RANGE } from '../../../model/ranges';
import { selectActiveLayer } from '../../../store/editor/editorSelectors';
import { panelChanged, type RadialPanel } from '../../../store/editor/editorSlice';
import { confirmPanel } from '../../../store/editor/panelThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { SliderField } from '../../../ui/SliderField';
import { PanelFrame, PanelNote } from './PanelFrame';

export function RadialMenu({ panel }: { readonly panel: RadialPanel }): ReactElement {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector((state) => selectActiveLayer(state).radialCount > 1);
  const setCount = (radialCount: number): void => {
    dispatch(panelChanged({ kind: 'radial', radialCount }));
  };
  const turnOff = (): void => {
    setCount(1);
    dispatch(confirmPanel());
  };
  return (
    <PanelFrame title="Radial">
      <SliderField
        label="Count"
        range={COPY_COUNT_RANGE}
        value={panel.radialCount}
        onChange={setCount}
      />
      <PanelNote>{`Every stroke on this layer repeats ${panel.radialCount} times around the center.`}</PanelNote>
      {isOn && <Button label="Turn Radial off" variant="plain" onPress={turnOff} />}
    </PanelFrame>
  );
}

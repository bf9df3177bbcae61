import { useEffect, type ReactElement } from 'react';
import { BackHandler } from 'react-native';

import { panelChanged } from '../../../store/editor/editorSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { LayerMenu } from './LayerMenu';
import { ObjectMenu } from './ObjectMenu';
import { RadialMenu } from './RadialMenu';
import { SpinMenu } from './SpinMenu';
import { ZoomMenu } from './ZoomMenu';

export function OpenPanel(): ReactElement | null {
  const dispatch = useAppDispatch();
  const panel = useAppSelector((state) => state.editor.panel);
  const isOpen = panel !== null;

  useEffect(() => {
    if (!isOpen) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dispatch(panelChanged(null));
      return true;
    });
    return () => subscription.remove();
  }, [dispatch, isOpen]);

  switch (panel?.kind) {
    case 'object':
      return <ObjectMenu panel={panel} />;
    case 'layer':
      return <LayerMenu panel={panel} />;
    case 'radial':
      return <RadialMenu panel={panel} />;
    case 'spin':
      return <SpinMenu />;
    case 'zoom':
      return <ZoomMenu />;
    case undefined:
      return null;
  }
}

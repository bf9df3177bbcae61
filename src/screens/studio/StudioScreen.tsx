import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { studioVisibilityChanged } from '../../store/editor/editorSlice';
import { confirmPanel } from '../../store/editor/panelThunks';
import { useAppContext, useAppDispatch } from '../../store/hooks';
import { Screen } from '../../ui/Screen';
import { StudioLayout } from './StudioLayout';

export function StudioScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { studio } = useAppContext();

  useFocusEffect(
    useCallback(() => {
      dispatch(studioVisibilityChanged(true));
      return () => {
        // The next screen plays or exports what the user last saw, so nothing stays pending.
        studio.releasePointers();
        dispatch(confirmPanel());
        dispatch(studioVisibilityChanged(false));
      };
    }, [dispatch, studio]),
  );

  return (
    <Screen>
      <StudioLayout />
    </Screen>
  );
}

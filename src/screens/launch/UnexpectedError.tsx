import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { panelChanged } from '../../store/editor/editorSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { MessageScreen } from './MessageScreen';

export function UnexpectedError({ onReset }: { readonly onReset: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const isSaveFailing = useAppSelector((state) => state.session.saveFailure !== null);

  function returnToStudio(): void {
    // An open panel may be what failed to render.
    dispatch(panelChanged(null));
    onReset();
  }
  return (
    <MessageScreen
      icon={TriangleAlert}
      title="Something went wrong"
      message={
        isSaveFailing
          ? 'Your drawing is still here, but it isn’t saved yet. Keep the app open.'
          : 'Your drawing is saved, and you can pick up where you left off.'
      }
    >
      <Button label="Back to Studio" variant="primary" onPress={returnToStudio} />
    </MessageScreen>
  );
}

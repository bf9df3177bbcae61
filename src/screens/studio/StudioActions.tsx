import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Play from 'lucide-react-native/icons/play';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { editRedone } from '../../store/documentSlice';
import { selectCanRedo, selectCanUndo } from '../../store/editor/editorSelectors';
import { undoEdit } from '../../store/editor/panelThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { startPlayback } from '../../store/playback/playbackThunks';
import { Button, IconButton } from '../../ui/Button';
import { useWindowClass } from '../../ui/useWindowClass';
import { useAppNavigation } from '../navigation';
import { DisplayBadge } from './DisplayBadge';
import { RecordButton } from './RecordButton';

export function DiscsButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton label="My discs" icon={LayoutGrid} onPress={() => navigation.navigate('Discs')} />
  );
}

export function HistoryButtons(): ReactElement {
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector(selectCanUndo);
  const canRedo = useAppSelector(selectCanRedo);
  return (
    <>
      <IconButton
        label="Undo"
        icon={Undo2}
        isDisabled={!canUndo}
        onPress={() => dispatch(undoEdit())}
      />
      <IconButton
        label="Redo"
        icon={Redo2}
        isDisabled={!canRedo}
        onPress={() => dispatch(editRedone())}
      />
    </>
  );
}

/**
 * REC and the Settings shortcut. The tab bar leads to Settings too, so the shortcut gives way on the
 * narrowest phones, and to the display badge on all phones.
 */
export function CaptureButtons(): ReactElement {
  const navigation = useAppNavigation();
  const { isTablet, isNarrow } = useWindowClass();
  const isDisplayConnected = useAppSelector((state) => state.display.isConnected);
  return (
    <>
      <RecordButton />
      {!isTablet && <DisplayBadge isCompact />}
      {(isTablet || !(isNarrow || isDisplayConnected)) && (
        <IconButton
          label="Settings"
          icon={Settings2}
          onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
        />
      )}
    </>
  );
}

export function OutputButtons(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { isTablet } = useWindowClass();
  const playDisc = (): void => {
    navigation.navigate('Tabs', { screen: 'Player' });
    dispatch(startPlayback());
  };
  return (
    <>
      <IconButton
        label="Export"
        icon={Share}
        onPress={() => navigation.navigate('Export', { source: 'disc' })}
      />
      {isTablet ? (
        <Button label="Play" icon={Play} variant="primary" onPress={playDisc} />
      ) : (
        <IconButton label="Play" icon={Play} isIconFilled variant="primary" onPress={playDisc} />
      )}
    </>
  );
}

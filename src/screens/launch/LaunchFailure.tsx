import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { loadStoredState, repairDatabase } from '../../store/persistence/launchThunks';
import type { StorageFailure } from '../../store/persistence/sessionSlice';
import { Button } from '../../ui/Button';
import type { EmptyStateProps } from '../../ui/EmptyState';
import { MessageScreen } from './MessageScreen';

const MESSAGES: Record<StorageFailure, EmptyStateProps> = {
  unknown: {
    icon: TriangleAlert,
    title: 'Your discs didn’t load',
    message: 'Nothing has been changed. Try again, or restart your device if this keeps happening.',
  },
  diskFull: {
    icon: HardDrive,
    title: 'Not enough space',
    message: 'Spin Art needs a little room to start. Free up space on this device, then try again.',
  },
  damagedFile: {
    icon: Wrench,
    title: 'Your saved discs are damaged',
    message:
      'Repair brings back every disc that can still be read. The damaged file is kept on this device.',
  },
  newerVersion: {
    icon: CircleArrowUp,
    title: 'Update Spin Art',
    message:
      'Your discs were saved by a newer version of the app. They are untouched, and will open after you update.',
  },
};

export function LaunchFailure({ failure }: { readonly failure: StorageFailure }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <MessageScreen {...MESSAGES[failure]}>
      {failure === 'damagedFile' && (
        <Button label="Repair" variant="primary" onPress={() => dispatch(repairDatabase())} />
      )}
      {(failure === 'unknown' || failure === 'diskFull') && (
        <Button label="Try again" variant="primary" onPress={() => dispatch(loadStoredState())} />
      )}
    </MessageScreen>
  );
}

import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';

import type { DiscSummary } from '../../model/discSummary';
import { useAppDispatch } from '../../store/hooks';
import { purgeDisc, restoreDisc } from '../../store/persistence/libraryThunks';
import type { DiscOperation } from '../../store/persistence/operations';
import { Dialog } from '../../ui/Dialog';

interface DeletedDiscMenuProps {
  readonly summary: DiscSummary;
  readonly onClose: () => void;
}

export function DeletedDiscMenu({ summary, onClose }: DeletedDiscMenuProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeAndRun(operation: DiscOperation): void {
    onClose();
    void dispatch(operation);
  }

  if (isConfirming) {
    return (
      <Dialog
        title={`Delete “${summary.title}” forever?`}
        message="This can’t be undone."
        actions={[
          {
            label: 'Delete forever',
            variant: 'danger',
            onPress: () => closeAndRun(purgeDisc(summary.id)),
          },
        ]}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Dialog
      title={summary.title}
      message="Restoring puts it back in My discs."
      actions={[
        { label: 'Restore', icon: Undo2, onPress: () => closeAndRun(restoreDisc(summary.id)) },
        {
          label: 'Delete now',
          icon: Trash,
          variant: 'danger',
          onPress: () => setIsConfirming(true),
        },
      ]}
      onDismiss={onClose}
    />
  );
}

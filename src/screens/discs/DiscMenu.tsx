import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import type { DiscSummary } from '../../model/discSummary';
import { normalizeTitle } from '../../model/discTitle';
import { shareDisc } from '../../store/persistence/discFileThunks';
import { deleteDisc, duplicateDisc, renameDisc } from '../../store/persistence/libraryThunks';
import type { DiscOperation } from '../../store/persistence/operations';
import type { ButtonProps } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useWindowClass } from '../../ui/useWindowClass';
import { TitleField } from './TitleField';
import { useDiscOperation } from './useDiscOperation';

const SHARE_EXPLANATION = 'Share makes a disc file to keep as a backup or open on another device.';

interface DiscMenuProps {
  readonly summary: DiscSummary;
  readonly onClose: () => void;
}

/**
 * One dialog serves the menu and renaming, and it stays open until an operation ends: iOS cannot
 * present a dialog or the share sheet while another dialog is being dismissed.
 */
export function DiscMenu({ summary: { id, title }, onClose }: DiscMenuProps): ReactElement {
  const { isShort } = useWindowClass();
  const { pendingKey, runOperation } = useDiscOperation();
  /** Null until Rename is chosen. */
  const [titleText, setTitleText] = useState<string | null>(null);

  async function runAndClose(operation: DiscOperation): Promise<void> {
    if (await runOperation(id, operation)) onClose();
  }

  if (titleText !== null) {
    const isValid = normalizeTitle(titleText) !== '';
    const saveTitle = (): void => {
      if (isValid) void runAndClose(renameDisc(id, titleText));
    };
    return (
      <Dialog
        title="Rename disc"
        actions={[{ label: 'Save', isDisabled: !isValid, onPress: saveTitle }]}
        onDismiss={onClose}
      >
        <TitleField
          text={titleText}
          isValid={isValid}
          onChangeText={setTitleText}
          onSubmit={saveTitle}
        />
      </Dialog>
    );
  }

  const actions: ButtonProps[] = [
    { label: 'Rename', icon: Pencil, onPress: () => setTitleText(title) },
    { label: 'Duplicate', icon: Copy, onPress: () => runAndClose(duplicateDisc(id)) },
    {
      label: 'Share',
      icon: Share,
      onPress: ({ nativeEvent: { pageX, pageY } }) =>
        runAndClose(shareDisc(id, { x: pageX, y: pageY, width: 1, height: 1 })),
    },
    { label: 'Delete', icon: Trash, variant: 'danger', onPress: () => runAndClose(deleteDisc(id)) },
  ];
  return (
    <Dialog
      title={title}
      message={isShort ? undefined : SHARE_EXPLANATION}
      actions={actions.map((action) => ({
        variant: 'secondary',
        isDisabled: pendingKey !== null,
        ...action,
      }))}
      onDismiss={onClose}
    />
  );
}

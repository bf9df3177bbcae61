import type { ReactElement } from 'react';

import { isDiscEmpty } from '../../model/disc';
import { selectDisc } from '../../store/editor/editorSelectors';
import { useAppSelector } from '../../store/hooks';
import { startNewDisc } from '../../store/persistence/switchThunks';
import { Dialog } from '../../ui/Dialog';
import { useAppNavigation } from '../navigation';
import { useDiscOperation } from './useDiscOperation';

/** Confirms New disc, and then shows the new disc in the Studio. */
export function NewDiscDialog({ onClose }: { readonly onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { runOperation } = useDiscOperation();
  const disc = useAppSelector(selectDisc);

  async function confirmNewDisc(): Promise<void> {
    onClose();
    if (await runOperation('new', startNewDisc())) navigation.popTo('Tabs', { screen: 'Studio' });
  }
  return (
    <Dialog
      title="Start a new disc?"
      message={
        isDiscEmpty(disc)
          ? 'The disc that is open is empty, so it won’t be kept.'
          : `“${disc.title}” stays in My discs.`
      }
      actions={[{ label: 'Start new disc', onPress: confirmNewDisc }]}
      onDismiss={onClose}
    />
  );
}

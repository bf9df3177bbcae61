import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { isDiscEmpty } from '../../model/disc';
import { selectDisc } from '../../store/editor/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { startNewDisc } from '../../store/persistence/switchThunks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useAppNavigation } from '../navigation';

export function NewDiscButton(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const message = useAppSelector((state) => {
    const disc = selectDisc(state);
    return isDiscEmpty(disc)
      ? 'This disc is empty, so it won’t be kept.'
      : `“${disc.title}” stays in My discs.`;
  });
  const openNewDisc = async (): Promise<void> => {
    setIsConfirming(false);
    if (await dispatch(startNewDisc())) navigation.navigate('Tabs', { screen: 'Studio' });
  };
  return (
    <>
      <Button
        label="New disc"
        icon={Plus}
        variant="primary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Start a new disc?"
          message={message}
          actions={[{ label: 'Start new disc', onPress: () => void openNewDisc() }]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

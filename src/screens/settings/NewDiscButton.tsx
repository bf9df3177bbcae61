import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { NewDiscDialog } from '../discs/NewDiscDialog';

export function NewDiscButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="New disc"
        icon={Plus}
        variant="primary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <NewDiscDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}

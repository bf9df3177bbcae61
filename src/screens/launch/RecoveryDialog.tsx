import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { recoveryChanged, type Recovery } from '../../store/persistence/sessionSlice';
import { Dialog } from '../../ui/Dialog';

function describeRecovery(recovery: Recovery): { title: string; message: string } {
  if (recovery.kind === 'quarantinedRows') {
    return {
      title: 'Some saved work was damaged',
      message: 'The damaged part is kept aside on this device. Everything else is here.',
    };
  }
  if (recovery.discCount === 0) {
    return {
      title: 'No discs could be recovered',
      message:
        'The damaged file is kept on this device. If you shared any discs as files, you can import them in My discs.',
    };
  }
  return {
    title: recovery.discCount === 1 ? '1 disc recovered' : `${recovery.discCount} discs recovered`,
    message: 'Anything that couldn’t be read is in the damaged file, which is kept on this device.',
  };
}

/** Tells the user once that a load left something out. */
export function RecoveryDialog(): ReactElement | null {
  const dispatch = useAppDispatch();
  const recovery = useAppSelector((state) => state.session.recovery);
  if (recovery === null) return null;
  return (
    <Dialog
      {...describeRecovery(recovery)}
      dismissLabel="Continue"
      onDismiss={() => dispatch(recoveryChanged(null))}
    />
  );
}

import type { ReactElement } from 'react';

import { useAppContext } from '../../store/hooks';
import { Dialog } from '../../ui/Dialog';

export function PhotosDeniedDialog({
  onDismiss,
}: {
  readonly onDismiss: () => void;
}): ReactElement {
  const { photoLibrary, toasts } = useAppContext().services;

  function openSettings(): void {
    onDismiss();
    photoLibrary
      .openSystemSettings()
      .catch(() => toasts.showToast('error', 'Could not open Settings'));
  }

  return (
    <Dialog
      title="Photos access is off"
      message="To save here, allow this app to add photos in Settings. It never sees your library. Share works without access."
      actions={[{ label: 'Open Settings', onPress: openSettings }]}
      dismissLabel="Not now"
      onDismiss={onDismiss}
    />
  );
}

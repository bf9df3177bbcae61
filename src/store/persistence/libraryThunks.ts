import { createId } from '../../model/createId';
import { isDiscEmpty } from '../../model/disc';
import { normalizeTitle } from '../../model/discTitle';
import { purgeDiscs, setDiscDeletionTime, setDiscTitle } from '../../storage/discLibrary';
import { loadPreferredDisc } from '../../storage/workspace';
import { discPropertiesChanged } from '../documentSlice';
import { addDisc, readDisc, runDiscOperation, type DiscOperation } from './operations';
import { saveNow } from './saveThunks';
import { switchDisc } from './switchThunks';

/** Saves first, so that the list shows the open disc as it is. */
export function refreshDiscList(): DiscOperation {
  return runDiscOperation('Couldn’t load your discs', ({ dispatch }) => dispatch(saveNow()));
}

/** `text` must contain more than whitespace. */
export function renameDisc(discId: string, text: string): DiscOperation {
  return runDiscOperation('Couldn’t rename the disc', async (scope) => {
    const title = normalizeTitle(text);
    await setDiscTitle(scope.connection, discId, title);
    if (discId === scope.getOpenDisc().id) scope.dispatch(discPropertiesChanged({ title }));
  });
}

export function duplicateDisc(discId: string): DiscOperation {
  return runDiscOperation('Couldn’t duplicate the disc', async ({ dispatch }) => {
    const disc = await dispatch(readDisc(discId));
    await dispatch(addDisc({ ...disc, id: createId(), title: `${disc.title} copy` }));
  });
}

/** Moves a disc to Recently deleted. If it is open, the newest other disc opens first. */
export function deleteDisc(discId: string): DiscOperation {
  return runDiscOperation('Couldn’t delete the disc', async (scope) => {
    const openDisc = scope.getOpenDisc();
    if (discId === openDisc.id) {
      await scope.dispatch(switchDisc(await loadPreferredDisc(scope.connection, null, discId)));
      // The switch has already purged an empty disc.
      if (isDiscEmpty(openDisc)) return;
    }
    await setDiscDeletionTime(scope.connection, discId, Date.now());
    scope.services.toasts.showToast('info', 'Moved to Recently deleted');
  });
}

export function restoreDisc(discId: string): DiscOperation {
  return runDiscOperation('Couldn’t restore the disc', ({ connection }) =>
    setDiscDeletionTime(connection, discId, null),
  );
}

export function purgeDisc(discId: string): DiscOperation {
  return runDiscOperation('Couldn’t delete the disc', ({ connection }) =>
    purgeDiscs(connection, [discId]),
  );
}

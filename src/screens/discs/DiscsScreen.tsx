import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DiscSummary } from '../../model/discSummary';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { importDisc } from '../../store/persistence/discFileThunks';
import { refreshDiscList } from '../../store/persistence/libraryThunks';
import type { DiscOperation } from '../../store/persistence/operations';
import { selectKeptDiscs } from '../../store/persistence/sessionSlice';
import { openDisc, openExample } from '../../store/persistence/switchThunks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Screen, ScreenHeader } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import { SaveFailureNotice } from '../launch/SaveFailureNotice';
import { useAppNavigation } from '../navigation';
import { BackButton } from './BackButton';
import { DiscGrid } from './DiscGrid';
import { DiscMenu } from './DiscMenu';
import { ExampleSection } from './ExampleSection';
import { formatDiscDate } from './formatDiscDate';
import { NewDiscButton } from './NewDiscButton';
import { StoredDiscTile } from './StoredDiscTile';
import { useDiscOperation } from './useDiscOperation';

type OpenDialog =
  { kind: 'menu'; summary: DiscSummary } | { kind: 'importFailure'; message: string };

export function DiscsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const summaries = useAppSelector(selectKeptDiscs);
  const openDiscId = useAppSelector((state) => state.document.disc.id);
  const { pendingKey, runOperation } = useDiscOperation();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const [nowMs] = useState(Date.now);
  const closeDialog = (): void => setDialog(null);

  useEffect(() => {
    void dispatch(refreshDiscList());
  }, [dispatch]);

  async function openInStudio(key: string, operation: DiscOperation): Promise<void> {
    if (await runOperation(key, operation)) navigation.popTo('Tabs', { screen: 'Studio' });
  }

  function startImport(): void {
    const showFailure = (message: string): void => setDialog({ kind: 'importFailure', message });
    void runOperation('import', importDisc(showFailure));
  }

  function renderTile(summary: DiscSummary, tileWidth: number): ReactElement {
    const isOpen = summary.id === openDiscId;
    return (
      <StoredDiscTile
        summary={summary}
        label={`Open ${summary.title}`}
        caption={isOpen ? 'In the Studio' : formatDiscDate(summary.updatedAtMs, nowMs)}
        width={tileWidth}
        isHighlighted={isOpen}
        isBusy={pendingKey === summary.id}
        onPress={() => openInStudio(summary.id, openDisc(summary.id))}
        onOpenMenu={() => setDialog({ kind: 'menu', summary })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="My discs" leading={<BackButton />}>
        <NewDiscButton />
      </ScreenHeader>
      <SaveFailureNotice />
      <DiscGrid
        summaries={summaries}
        renderTile={renderTile}
        ListHeaderComponent={
          <View style={styles.actions}>
            <Button
              label={pendingKey === 'import' ? 'Importing…' : 'Import disc'}
              icon={Download}
              variant="plain"
              onPress={startImport}
            />
            <Button
              label="Recently deleted"
              icon={Trash}
              variant="quiet"
              onPress={() => navigation.navigate('DeletedDiscs')}
            />
          </View>
        }
        ListFooterComponent={
          <ExampleSection
            busyTitle={pendingKey}
            onOpen={(example) => openInStudio(example.title, openExample(example))}
          />
        }
      />
      {dialog?.kind === 'menu' && <DiscMenu summary={dialog.summary} onClose={closeDialog} />}
      {dialog?.kind === 'importFailure' && (
        <Dialog
          title="Couldn’t import this file"
          message={dialog.message}
          dismissLabel="Close"
          onDismiss={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: SPACING.xs,
  },
});

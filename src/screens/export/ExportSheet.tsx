import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Brush from 'lucide-react-native/icons/brush';
import { useState, type ReactElement } from 'react';

import { hasVisiblePaint, isDiscEmpty } from '../../model/disc';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Sheet } from '../../ui/Sheet';
import type { StackParams } from '../navigation';
import { DiscExportSheet } from './DiscExportSheet';
import { RecordingExportSheet } from './RecordingExportSheet';

type ExportSheetProps = NativeStackScreenProps<StackParams, 'Export'>;

export function ExportSheet({ navigation, route }: ExportSheetProps): ReactElement {
  const store = useAppStore();
  // Read once, so that the sheet keeps its content while it closes and releases the recording.
  const [recording] = useState(() =>
    route.params.source === 'recording' ? store.getState().recording.recording : null,
  );
  const disc = useAppSelector((state) => state.document.disc);
  const closeSheet = (): void => navigation.goBack();

  if (recording) return <RecordingExportSheet recording={recording} onClose={closeSheet} />;
  if (hasVisiblePaint(disc)) return <DiscExportSheet onClose={closeSheet} />;
  return (
    <Sheet title="Export" onClose={closeSheet}>
      <EmptyState
        icon={Brush}
        title="Nothing to play yet"
        message={
          isDiscEmpty(disc)
            ? 'Paint on the disc, then export it as a video, a GIF, a picture or a print.'
            : 'All the paint is on hidden layers. Show a layer to export it.'
        }
      >
        <Button
          label="Go to Studio"
          variant="primary"
          onPress={() => navigation.popTo('Tabs', { screen: 'Studio' })}
        />
      </EmptyState>
    </Sheet>
  );
}

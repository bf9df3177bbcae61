import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { ExportedFile } from '../../export/ExportJob';
import { isPrintFormat } from '../../store/export/exportOptions';
import { saveToPhotos, shareExport } from '../../store/export/exportThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { SPACING, useTheme } from '../../ui/theme';
import { FORMAT_NOUNS, formatByteCount, formatSquareSize } from './exportText';
import { PhotosDeniedDialog } from './PhotosDeniedDialog';

interface ExportResultProps {
  readonly file: ExportedFile;
  readonly isSaved: boolean;
}

export function ExportResult({ file, isSaved }: ExportResultProps): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const requestedSizePx = useAppSelector((state) => state.export.options.videoSizePx);
  const [saveStatus, setSaveStatus] = useState<'saving' | 'saved' | 'denied' | 'failed'>();
  const isPrint = isPrintFormat(file.format);

  async function handleSave(): Promise<void> {
    setSaveStatus('saving');
    setSaveStatus(await dispatch(saveToPhotos(file)));
  }

  function handleShare({ nativeEvent }: GestureResponderEvent): void {
    const anchor = { x: nativeEvent.pageX, y: nativeEvent.pageY, width: 1, height: 1 };
    void dispatch(shareExport(file, anchor));
  }

  return (
    <>
      <View role="alert" style={styles.status}>
        <CircleCheck size={16} color={colors.accent} style={styles.icon} />
        <AppText variant="footnote" style={styles.statusText}>
          {`Your ${FORMAT_NOUNS[file.format]} is ${isSaved ? 'in Photos' : 'ready'} · ${formatByteCount(file.byteCount)}`}
        </AppText>
      </View>
      {file.format === 'mp4' && file.sizePx && file.sizePx !== requestedSizePx && (
        <AppText variant="footnote" color="textMuted" isCentered>
          {`This device can’t make ${requestedSizePx}, so it is ${formatSquareSize(file.sizePx)}.`}
        </AppText>
      )}
      {file.format === 'pdf' && (
        <AppText variant="footnote" color="textMuted" isCentered>
          Share it to a printer or to your files.
        </AppText>
      )}
      <View style={styles.actions}>
        {!isPrint && (
          <Button
            label="Save to Photos"
            variant={isSaved ? 'secondary' : 'primary'}
            icon={isSaved ? Check : Download}
            isDisabled={saveStatus === 'saving'}
            onPress={() => void handleSave()}
            style={styles.action}
          />
        )}
        <Button
          label="Share"
          variant={isPrint || isSaved ? 'primary' : 'secondary'}
          icon={Share}
          onPress={handleShare}
          style={styles.action}
        />
      </View>
      {saveStatus === 'denied' && <PhotosDeniedDialog onDismiss={() => setSaveStatus(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  icon: { flexShrink: 0 },
  statusText: { flexShrink: 1, fontWeight: '600' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, paddingHorizontal: SPACING.md },
});

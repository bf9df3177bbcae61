import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ExportFormat } from '../../export/ExportJob';
import type { ExportFailure } from '../../store/export/exportSlice';
import { useAppSelector } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { ExportResult } from './ExportResult';
import { FAILURE_TEXTS, FORMAT_NOUNS } from './exportText';

interface ExportFooterProps {
  readonly format: ExportFormat;
  /** Describes the file that `onStart` will make. */
  readonly summary: string;
  readonly onStart: () => void;
  readonly onCancel: () => void;
}

/** The state of the job, and the actions that it allows. */
export function ExportFooter({
  format,
  summary,
  onStart,
  onCancel,
}: ExportFooterProps): ReactElement {
  const styles = useStyles();
  const job = useAppSelector((state) => state.export.job);
  if (job.status === 'done') return <ExportResult file={job.file} isSaved={job.isSaved} />;
  if (job.status === 'running') {
    return (
      <>
        <View style={styles.progress}>
          <ProgressBar label="Export progress" fraction={job.percent / 100} />
        </View>
        <View style={styles.row}>
          <AppText color="textMuted" style={[styles.text, styles.percent]}>
            {`Making your ${FORMAT_NOUNS[format]}… ${job.percent}%`}
          </AppText>
          <Button label="Cancel" onPress={onCancel} />
        </View>
      </>
    );
  }
  return (
    <>
      {job.status === 'failed' ? (
        <FailureNotice failure={job.failure} />
      ) : (
        <AppText
          variant="footnote"
          color="textMuted"
          isCentered
          numberOfLines={2}
          aria-live="polite"
        >
          {job.status === 'cancelled' ? 'Export cancelled. Nothing was saved.' : summary}
        </AppText>
      )}
      <Button label="Start export" variant="primary" onPress={onStart} />
    </>
  );
}

function FailureNotice({ failure }: { readonly failure: ExportFailure }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { title, message } = FAILURE_TEXTS[failure];
  return (
    <View role="alert" style={[styles.row, styles.notice]}>
      <CircleAlert size={22} color={colors.danger} />
      <View style={styles.text}>
        <AppText variant="label" color="danger" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText variant="footnote" maxFontSizeMultiplier={1.4}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // As tall as the summary line that it replaces, so that the sheet does not move.
  progress: { paddingVertical: 5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  percent: { fontVariant: ['tabular-nums'] },
  notice: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.dangerTint,
  },
}));

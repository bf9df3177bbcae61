import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  getRemainingDayCount,
  RETENTION_DAY_COUNT,
  type DiscSummary,
} from '../../model/discSummary';
import { useAppSelector } from '../../store/hooks';
import { selectDeletedDiscs } from '../../store/persistence/sessionSlice';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScreenHeader } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import { BackButton } from './BackButton';
import { DeletedDiscMenu } from './DeletedDiscMenu';
import { DiscGrid } from './DiscGrid';
import { StoredDiscTile } from './StoredDiscTile';

const RETENTION_MESSAGE = `Discs that you delete stay here for ${RETENTION_DAY_COUNT} days.`;

function formatRemainingTime({ deletedAtMs }: DiscSummary, nowMs: number): string {
  const dayCount = getRemainingDayCount(deletedAtMs ?? nowMs, nowMs);
  return dayCount > 1 ? `${dayCount} days left` : 'Last day';
}

export function DeletedDiscsScreen(): ReactElement {
  const summaries = useAppSelector(selectDeletedDiscs);
  const [selectedDisc, setSelectedDisc] = useState<DiscSummary | null>(null);
  const [nowMs] = useState(Date.now);
  return (
    <Screen>
      <ScreenHeader title="Recently deleted" leading={<BackButton />} />
      {summaries.length === 0 ? (
        <EmptyState icon={Trash} title="Nothing deleted" message={RETENTION_MESSAGE} />
      ) : (
        <DiscGrid
          summaries={summaries}
          renderTile={(summary, tileWidth) => (
            <StoredDiscTile
              summary={summary}
              label={`Restore or delete ${summary.title}`}
              caption={formatRemainingTime(summary, nowMs)}
              width={tileWidth}
              isBusy={false}
              onPress={() => setSelectedDisc(summary)}
            />
          )}
          ListHeaderComponent={
            <AppText variant="footnote" color="textMuted" style={styles.explanation}>
              {RETENTION_MESSAGE} Tap one to restore it.
            </AppText>
          }
        />
      )}
      {selectedDisc && (
        <DeletedDiscMenu summary={selectedDisc} onClose={() => setSelectedDisc(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { marginHorizontal: SPACING.sm, marginBottom: SPACING.lg },
});

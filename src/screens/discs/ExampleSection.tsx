import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { EXAMPLE_DISCS, type ExampleDisc } from '../../model/examples/exampleDiscs';
import { getExampleThumbnail } from '../../store/persistence/thumbnailThunks';
import { AppText } from '../../ui/AppText';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { DiscTile } from './DiscTile';
import { useGridLayout } from './useGridLayout';

const EXAMPLE_TILES = EXAMPLE_DISCS.map((example) => ({
  example,
  loadThumbnail: getExampleThumbnail(example),
}));

interface ExampleSectionProps {
  /** The title of the example that is opening, if any. */
  readonly busyTitle: string | null;
  readonly onOpen: (example: ExampleDisc) => void;
}

export function ExampleSection({ busyTitle, onOpen }: ExampleSectionProps): ReactElement {
  const styles = useStyles();
  const { columnCount, tileWidth } = useGridLayout();
  const hasLargeText = useWindowDimensions().fontScale > 1.2;
  // All examples share one row, unless large text needs the width.
  const width = hasLargeText
    ? tileWidth
    : Math.min(tileWidth, Math.floor((tileWidth * columnCount) / EXAMPLE_TILES.length));
  return (
    <View>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          Examples
        </AppText>
        <AppText variant="footnote" color="textMuted">
          Open one to get your own copy to edit and play.
        </AppText>
      </View>
      <View style={styles.tiles}>
        {EXAMPLE_TILES.map(({ example, loadThumbnail }) => (
          <DiscTile
            key={example.title}
            label={`Open example ${example.title}`}
            title={example.title}
            caption={example.caption}
            width={width}
            loadThumbnail={loadThumbnail}
            isBusy={busyTitle === example.title}
            onPress={() => onOpen(example)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: 2,
    marginHorizontal: SPACING.sm,
    marginTop: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
}));

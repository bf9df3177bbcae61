import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DiscSummary } from '../../model/discSummary';
import { SPACING } from '../../ui/theme';
import { GRID_PADDING, useGridLayout } from './useGridLayout';

interface DiscGridProps extends Pick<
  FlatListProps<DiscSummary>,
  'ListHeaderComponent' | 'ListFooterComponent'
> {
  readonly summaries: readonly DiscSummary[];
  readonly renderTile: (summary: DiscSummary, tileWidth: number) => ReactElement;
}

/** Mounts only the rows near the screen, and so loads only their thumbnails. */
export function DiscGrid({ summaries, renderTile, ...listProps }: DiscGridProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { columnCount, tileWidth } = useGridLayout();
  return (
    <FlatList
      {...listProps}
      // FlatList cannot change its number of columns.
      key={columnCount}
      data={summaries}
      numColumns={columnCount}
      renderItem={({ item }) => renderTile(item, tileWidth)}
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      windowSize={5}
      contentContainerStyle={{
        paddingHorizontal: GRID_PADDING,
        paddingBottom: bottom + SPACING.lg,
      }}
    />
  );
}

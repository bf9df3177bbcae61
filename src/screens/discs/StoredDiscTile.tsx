import { useMemo, type ReactElement } from 'react';

import { getTurntableHex } from '../../model/colors';
import type { DiscSummary } from '../../model/discSummary';
import { getThumbnail } from '../../store/persistence/thumbnailThunks';
import { DiscTile, type DiscTileProps } from './DiscTile';

interface StoredDiscTileProps extends Omit<DiscTileProps, 'title' | 'loadThumbnail'> {
  readonly summary: DiscSummary;
}

export function StoredDiscTile({ summary, ...tileProps }: StoredDiscTileProps): ReactElement {
  const { id, updatedAtMs } = summary;
  const loadThumbnail = useMemo(() => getThumbnail({ id, updatedAtMs }), [id, updatedAtMs]);
  return (
    <DiscTile
      {...tileProps}
      title={summary.title}
      loadThumbnail={loadThumbnail}
      placeholderHex={getTurntableHex(summary.turntableColorIndex)}
    />
  );
}

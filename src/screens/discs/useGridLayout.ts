import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../ui/theme';
import { useWindowClass } from '../../ui/useWindowClass';

export const GRID_PADDING = SPACING.md;
const MIN_COLUMN_COUNT = 2;
const MIN_TILE_WIDTH = { phone: 156, tablet: 220 };

export function useGridLayout(): { columnCount: number; tileWidth: number } {
  const { left, right } = useSafeAreaInsets();
  const gridWidth = useWindowDimensions().width - left - right - 2 * GRID_PADDING;
  const minTileWidth = MIN_TILE_WIDTH[useWindowClass().isTablet ? 'tablet' : 'phone'];
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / minTileWidth));
  return { columnCount, tileWidth: Math.floor(gridWidth / columnCount) };
}

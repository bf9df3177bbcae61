import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ThumbnailThunk } from '../../store/persistence/thumbnailThunks';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DiscThumbnail } from './DiscThumbnail';

export interface DiscTileProps {
  /** The accessible name. */
  readonly label: string;
  readonly title: string;
  readonly caption: string;
  readonly width: number;
  readonly loadThumbnail: ThumbnailThunk;
  readonly placeholderHex?: string;
  readonly isHighlighted?: boolean;
  readonly isBusy: boolean;
  readonly onPress: () => void;
  readonly onOpenMenu?: () => void;
}

const RING_WIDTH = 2;
const RING_GAP = 3;
const TILE_PADDING = 6;

export function DiscTile(props: DiscTileProps): ReactElement {
  const { label, title, caption, width, isHighlighted = false, onOpenMenu } = props;
  const styles = useStyles();
  const ringSize = width - 2 * TILE_PADDING;
  return (
    <View style={[styles.tile, { width }]}>
      <Touchable
        label={label}
        aria-busy={props.isBusy}
        onPress={props.onPress}
        onLongPress={onOpenMenu}
      >
        <View style={[styles.ring, isHighlighted && styles.highlightedRing]}>
          <DiscThumbnail
            loadThumbnail={props.loadThumbnail}
            size={ringSize - 2 * (RING_WIDTH + RING_GAP)}
            placeholderHex={props.placeholderHex}
            isBusy={props.isBusy}
          />
        </View>
        <AppText variant="label" numberOfLines={2} isCentered>
          {title}
        </AppText>
      </Touchable>
      <AppText
        variant="footnote"
        color={isHighlighted ? 'accent' : 'textMuted'}
        isCentered
        style={styles.caption}
      >
        {caption}
      </AppText>
      {onOpenMenu && (
        <IconButton
          label={`Options for ${title}`}
          icon={Ellipsis}
          variant="quiet"
          onPress={onOpenMenu}
          style={[styles.menuButton, { top: ringSize - MIN_TARGET_SIZE + SPACING.md }]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { paddingHorizontal: 2, paddingBottom: SPACING.lg },
  ring: {
    alignSelf: 'center',
    marginBottom: SPACING.sm,
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderRadius: RADIUS.pill,
    borderColor: 'transparent',
  },
  caption: { fontSize: 12, lineHeight: 16, marginTop: 2 },
  highlightedRing: { borderColor: colors.accent },
  menuButton: { position: 'absolute', right: 0 },
}));

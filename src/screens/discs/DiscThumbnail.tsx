import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../store/hooks';
import type { ThumbnailThunk } from '../../store/persistence/thumbnailThunks';
import { createThemedStyles, RADIUS } from '../../ui/theme';

interface DiscThumbnailProps {
  /** Dispatched again whenever its identity changes. */
  readonly loadThumbnail: ThumbnailThunk;
  readonly size: number;
  /** Fills the disc until the picture has loaded. */
  readonly placeholderHex?: string;
  readonly isBusy: boolean;
}

export function DiscThumbnail(props: DiscThumbnailProps): ReactElement {
  const { loadThumbnail, size, placeholderHex, isBusy } = props;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void dispatch(loadThumbnail).then((loadedUri) => isCurrent && setUri(loadedUri));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, loadThumbnail]);

  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        circle,
        placeholderHex !== undefined && { backgroundColor: placeholderHex },
      ]}
    >
      {uri !== null && <Image source={{ uri }} accessibilityIgnoresInvertColors style={circle} />}
      <View style={[StyleSheet.absoluteFill, styles.edge, isBusy && styles.busyEdge]}>
        {isBusy && <ActivityIndicator color="#FFFFFF" />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: { backgroundColor: colors.surfaceRaised, boxShadow: `0 4px 14px ${colors.shadow}` },
  // Separates a dark disc from the dark theme's background.
  edge: {
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.14)',
  },
  busyEdge: { backgroundColor: colors.backdrop },
}));

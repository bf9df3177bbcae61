import { useEffect, useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';

import { getTurntableHex } from '../../model/colors';
import type { Layer } from '../../model/records';
import { selectDisc } from '../../store/editor/editorSelectors';
import { useAppContext, useAppSelector } from '../../store/hooks';
import { createThemedStyles, RADIUS } from '../../ui/theme';

const PIXELS_PER_PT = 3;
/** Strokes in quick succession share one update. */
const UPDATE_DELAY_MS = 120;

/** Returns a data URI, so that 24 layers need 24 small images rather than 24 GPU surfaces. */
function useThumbnailUri(layers: readonly Layer[], sizePx: number): string | null {
  const { studio } = useAppContext();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const updateThumbnail = async (): Promise<void> => {
      try {
        const shownLayers = layers.map((layer) => ({ ...layer, isVisible: true }));
        const image = await studio.rasters.renderThumbnail(shownLayers, sizePx, controller.signal);
        if (!controller.signal.aborted) setUri(`data:image/png;base64,${image.encodeToBase64()}`);
        image.dispose();
      } catch (error) {
        if (!controller.signal.aborted) throw error;
      }
    };
    const timer = setTimeout(updateThumbnail, UPDATE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [studio, layers, sizePx]);

  return uri;
}

export interface LayersThumbnailProps {
  /** Hidden layers are drawn too. A new array starts a new rendering, so memoize it. */
  readonly layers: readonly Layer[];
  readonly size: number;
  readonly isDimmed?: boolean;
}

/** A still picture of some layers of the open disc, on its turntable color. */
export function LayersThumbnail({ layers, size, isDimmed }: LayersThumbnailProps): ReactElement {
  const styles = useStyles();
  const uri = useThumbnailUri(layers, size * PIXELS_PER_PT);
  const backgroundColor = useAppSelector((state) =>
    getTurntableHex(selectDisc(state).turntableColorIndex),
  );
  return (
    <View
      aria-hidden
      style={[
        styles.thumbnail,
        { width: size, height: size, backgroundColor },
        isDimmed && styles.dimmed,
      ]}
    >
      {uri && (
        <Image testID="layers-thumbnail" source={{ uri }} fadeDuration={0} style={styles.image} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  dimmed: { opacity: 0.35 },
  image: { flex: 1 },
}));

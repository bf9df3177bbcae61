import { useWindowDimensions } from 'react-native';

import { clamp } from '../../model/ranges';
import { useWindowClass } from '../../ui/useWindowClass';

const PHONE_SIZE_RANGE = { min: 96, max: 240 };
const TABLET_SIZE_RANGE = { min: 160, max: 320 };
/** The height of the sheet's header, its tallest options and its footer, with a margin above. */
const CONTROLS_HEIGHT = 630;
const SIDE_PREVIEW_HEIGHT_FRACTION = 0.58;

/** The side of the preview in pt. It is the same for every format, so the disc never resizes. */
export function usePreviewSize(): number {
  const { height } = useWindowDimensions();
  const { isTablet, isLandscape } = useWindowClass();
  if (isTablet) return clamp(height - CONTROLS_HEIGHT, TABLET_SIZE_RANGE);
  const size = isLandscape ? height * SIDE_PREVIEW_HEIGHT_FRACTION : height - CONTROLS_HEIGHT;
  return Math.round(clamp(size, PHONE_SIZE_RANGE));
}

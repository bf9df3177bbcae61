import { Canvas, Picture, Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import {
  memo,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { PixelRatio, View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { useAppContext } from '../../store/hooks';
import type { DiscVariant } from '../../studio/drawDisc';
import { useTheme } from '../../ui/theme';

export interface DiscCanvasProps {
  /** The side of the square, in pt. */
  readonly size: number;
  readonly variant: DiscVariant;
  /** Takes a `performance.now()` timestamp. The default is the Studio's angle. */
  readonly getAngleDeg?: (timestampMs: number) => number;
  /** Keeps frames coming while `getAngleDeg` changes with time. */
  readonly isAnimating?: boolean;
  /** Set this while the canvas is covered, so that it draws only after a change of size. */
  readonly isPaused?: boolean;
  readonly hasRim?: boolean;
  readonly testID?: string;
}

function recordPicture(size: number, draw: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording({ x: 0, y: 0, width: size, height: size }));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Runs on the UI thread, which reads the picture, so that it never meets a disposed one. */
function replacePicture(
  sharedPicture: SharedValue<SkPicture>,
  picture: SkPicture,
  disposesPrevious: boolean,
): void {
  'worklet';
  const previousPicture = sharedPicture.get();
  sharedPicture.set(picture);
  if (disposesPrevious) previousPicture.dispose();
}

/** Returns the value for Skia's `Picture`, and a function that shows a picture and takes it over. */
function useSharedPicture(): [SharedValue<SkPicture>, (picture: SkPicture) => void] {
  const [blankPicture] = useState(() => recordPicture(1, () => {}));
  const sharedPicture = useSharedValue(blankPicture);
  const isBlank = useRef(true);

  // The blank picture is never disposed. Shortly after mounting, a Canvas reads its picture on the
  // JavaScript thread, and it stays empty for good if the UI thread disposes that one meanwhile.
  const showPicture = useCallback(
    (picture: SkPicture) => {
      scheduleOnUI(replacePicture, sharedPicture, picture, !isBlank.current);
      isBlank.current = picture === blankPicture;
    },
    [sharedPicture, blankPicture],
  );

  // The last picture holds the rasters' pixels, so it is released when the canvas goes away.
  useEffect(() => () => showPicture(blankPicture), [showPicture, blankPicture]);

  return [sharedPicture, showPicture];
}

// Memoized, because rendering a Canvas again records its whole scene graph again.
const PictureView = memo(function PictureView(props: {
  readonly picture: SharedValue<SkPicture>;
  readonly size: number;
}): ReactElement {
  const [children] = useState(() => <Picture picture={props.picture} />);
  return (
    <Canvas colorSpace="srgb" style={{ width: props.size, height: props.size }}>
      {children}
    </Canvas>
  );
});

/** Shows the open disc from the shared rasters, without a React render per frame. */
export function DiscCanvas({
  size,
  variant,
  getAngleDeg,
  isAnimating = false,
  isPaused = false,
  hasRim = true,
  testID,
}: DiscCanvasProps): ReactElement {
  const { studio } = useAppContext();
  const theme = useTheme();
  const rimColors = hasRim ? theme.rimColors : null;
  const [sharedPicture, showPicture] = useSharedPicture();
  const getFrameAngleDeg = useEffectEvent(
    (timestampMs: number) =>
      getAngleDeg?.(timestampMs) ?? studio.turntable.getAngleDeg(timestampMs),
  );

  useEffect(() => {
    let shownFrame = { angleDeg: NaN, revision: NaN };
    return studio.frames.subscribe((timestampMs) => {
      if (isPaused && !Number.isNaN(shownFrame.revision)) return;
      if (isAnimating && !isPaused) studio.requestFrame();
      const angleDeg = getFrameAngleDeg(timestampMs);
      const revision = studio.getRevision();
      if (angleDeg === shownFrame.angleDeg && revision === shownFrame.revision) return;
      shownFrame = { angleDeg, revision };
      const view = { variant, size, angleDeg, rimColors, pixelRatio: PixelRatio.get() };
      showPicture(recordPicture(size, (canvas) => studio.drawDisc(canvas, view)));
    });
  }, [studio, showPicture, size, variant, rimColors, isAnimating, isPaused]);

  // Any prop, `getAngleDeg` included, may have changed the picture.
  useEffect(() => studio.requestFrame());

  return (
    <View
      testID={testID}
      style={{
        borderRadius: size / 2,
        boxShadow: `0 ${size / 40}px ${size / 14}px ${theme.colors.shadow}`,
        pointerEvents: 'none',
      }}
    >
      <PictureView picture={sharedPicture} size={size} />
    </View>
  );
}

import { act } from '@testing-library/react-native';
import { createRoot, type Root } from 'test-renderer';

import { advanceTime, FRAME_MS } from '../driver/createPointerDriver';
import { readCanvasPixels } from '../driver/launchApp';
import type { FakeServices } from '../fakes/createFakeServices';

const DEFAULT_LAYOUT = { width: 640, height: 360 };

const mountedRoots = new Set<Root>();

async function unmountRoot(root: Root) {
  await act(() => root.unmount());
  mountedRoots.delete(root);
}

afterEach(async () => {
  for (const root of mountedRoots) await unmountRoot(root);
});

/**
 * Connects the fake display and mounts its component as the native module would. It has a renderer
 * of its own, because Testing Library sends events only to the root that it rendered last.
 */
export async function attachDisplay({ externalDisplay }: FakeServices, layout = DEFAULT_LAYOUT) {
  await act(() => externalDisplay.connect());
  const SecondRoot = externalDisplay.getPresentedRoot();
  if (!SecondRoot) throw new Error('externalDisplay.start has not been called');
  const root = createRoot();
  mountedRoots.add(root);
  await act(() => root.render(<SecondRoot />));

  const getByTestId = (testId: string) =>
    root.container.queryAll((node) => node.props.testID === testId)[0]!;
  await act(() => getByTestId('disc-stage').props.onLayout({ nativeEvent: { layout } }));
  await advanceTime(3 * FRAME_MS);

  const getPictureNode = () => root.container.queryAll(({ type }) => type === 'skPicture')[0]!;
  return {
    getPicture: () => getPictureNode().props.picture.get(),
    getPixels: () => readCanvasPixels(root.container),
    /** The types of the host elements, each named once. */
    getElementTypes: () => [
      ...new Set(root.container.queryAll(() => true).map(({ type }) => type)),
    ],
    /** `canvasSize` is what Skia draws, and `shownSize` is that after scaling. */
    getDiscSizes() {
      const canvasSize: number = getPictureNode().parent!.props.style.width;
      const [{ scale }] = getByTestId('display-disc').props.style.transform;
      return { canvasSize, shownSize: Math.round(canvasSize * scale) };
    },
    async detach() {
      await unmountRoot(root);
      await act(() => externalDisplay.disconnect());
    },
  };
}

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Dimensions } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { createRootComponent } from '../../src/app/createApp';
import { getActiveLayer } from '../../src/model/disc';
import { PAINT_RADIUS_FRACTION } from '../../src/model/viewport';
import { createStore } from '../../src/store/createStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { advanceTime, createPointerDriver, FRAME_MS } from './createPointerDriver';
import { capturePixels } from './pixels';

export type App = Awaited<ReturnType<typeof launchApp>>;
type HostElement = ReturnType<typeof screen.getByTestId>;

/** The paint of a fresh installation, and its turntable. */
export const PAINT_HEX = '#FFC93C';
export const TURNTABLE_HEX = '#14131B';

export const SHORT_STROKE = [
  { x: 60, y: -40 },
  { x: 120, y: -40 },
];
/** A point on `SHORT_STROKE`. */
export const SHORT_STROKE_CENTER = { x: 90, y: -40 };

const RASTER_SIZE_PX = 360;
const PHONE_WINDOW = { width: 390, height: 844 };
const CONTROL_ROLES = /^(button|switch|radio|checkbox)$/;

// react-native-sortables causes two warnings: its hooks pass dependency arrays meant for the web,
// and the test renderer's scroll view has no native tag.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const databases = new Set<FakeServices['database']>();
let killRunningApp = async () => {};

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await killRunningApp();
  databases.forEach((database) => database.dispose());
  databases.clear();
  jest.clearAllTimers();
  jest.useRealTimers();
});

function setWindowSize(size: { width: number; height: number }) {
  const metrics = { ...size, scale: 1, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

/** The pixels of the picture that the `DiscCanvas` in `container` has handed to Skia's view. */
export function readCanvasPixels(container: HostElement, paintFraction = PAINT_RADIUS_FRACTION) {
  const [pictureNode] = container.queryAll((node) => node.type === 'skPicture');
  const picture = pictureNode!.props.picture.get();
  const sizePx = Math.round(pictureNode!.parent!.props.style.width);
  return capturePixels(sizePx, (canvas) => canvas.drawPicture(picture), paintFraction);
}

/** Starts the whole app on fakes and fake timers. A running app is killed first, without a save. */
export async function launchApp(services = createFakeServices()) {
  await killRunningApp();
  databases.add(services.database);
  setWindowSize(PHONE_WINDOW);
  const appStateListeners = new Set<(status: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });

  const { store, context } = createStore(services, RASTER_SIZE_PX);
  const Root = createRootComponent(store, context);
  const view = await render(<Root />);
  killRunningApp = async () => {
    killRunningApp = async () => {};
    services.database.killConnection();
    await view.unmount();
    context.studio.dispose();
  };

  let stageLayout = { x: 0, y: 0, width: 390, height: 440 };
  /** Lays out the discs that have appeared, as the platform would, and lets them draw. */
  async function flushLayout() {
    await advanceTime(0);
    for (const stage of view.queryAllByTestId('disc-stage', { includeHiddenElements: true })) {
      await fireEvent(stage, 'layout', { nativeEvent: { layout: stageLayout } });
    }
    await advanceTime(3 * FRAME_MS);
  }

  /** The last match is the topmost one when a sheet or dialog covers a screen. */
  const getControl = (name: string | RegExp) => view.getAllByRole(CONTROL_ROLES, { name }).at(-1)!;
  async function pressElement(element: HostElement) {
    await fireEvent.press(element);
    await flushLayout();
  }
  const getStudioCanvas = () => view.getByTestId('studio-canvas', { includeHiddenElements: true });
  const getDiscSize = (): number =>
    getStudioCanvas().queryAll((node) => node.type === 'skPicture')[0]!.parent!.props.style.width;
  const getDisc = () => store.getState().document.disc;
  const getStrokes = () => getDisc().layers.flatMap((layer) => layer.strokes);

  await flushLayout();
  return {
    ...createPointerDriver(getDiscSize),
    services,
    store,
    studio: context.studio,
    view,
    advanceTime,
    flushLayout,
    getControl,
    hasControl: (name: string | RegExp) => view.queryAllByRole(CONTROL_ROLES, { name }).length > 0,
    pressButton: (name: string | RegExp) => pressElement(getControl(name)),
    async pressButtons(...names: string[]) {
      for (const name of names) await pressElement(getControl(name));
    },
    async longPressButton(name: string) {
      await fireEvent(getControl(name), 'longPress');
      await flushLayout();
    },
    selectTab: (name: string) => pressElement(view.getByRole('tab', { name })),
    async setSlider(label: string, value: number) {
      const [slider] = view.getByLabelText(label).queryAll((node) => node.type === 'RNCSlider');
      await fireEvent(slider!, 'valueChange', value);
      await flushLayout();
    },
    /** Types into the field beside the slider named `label`. */
    async typeValue(label: string, text: string) {
      await fireEvent.changeText(view.getByLabelText(`${label} value`), text);
      await flushLayout();
    },
    async setAppState(status: AppStateStatus) {
      await act(() => appStateListeners.forEach((listener) => listener(status)));
      await advanceTime(0);
    },
    async resizeWindow(size: { width: number; height: number }, stageSize: typeof size) {
      stageLayout = { ...stageLayout, ...stageSize };
      await act(() => setWindowSize(size));
      await flushLayout();
    },
    getDisc,
    getStrokes,
    getStrokeCount: () => getStrokes().length,
    getActiveLayer: () => getActiveLayer(getDisc()),
    getAngleDeg: () => context.studio.turntable.getAngleDeg(),
    getStudioPixels: () => readCanvasPixels(getStudioCanvas()),
    getToastMessages: () => services.toasts.shownToasts.map(({ message }) => message),
    /** Force-quits, then launches again with the same database and files. */
    relaunch: () =>
      launchApp(createFakeServices({ database: services.database, files: services.files })),
  };
}

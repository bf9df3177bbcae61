import type { Preview } from '../../support/openPreview';
import { fillField, pressButtons } from '../actions';
import { createFrameRecorder } from './createFrameRecorder';

interface Gesture {
  /** The controls to press first. */
  readonly controls: readonly string[];
  readonly durationMs: number;
  /** The finger's distance from the center, where 1 is the rim. */
  readonly getRadius: (progress: number) => number;
}

const getArch = (progress: number): number => Math.sin(Math.PI * progress);

// At 90°/s, 512 ms spans one of the eight sectors, so an arch of that duration closes into a ring.
const GESTURES: readonly Gesture[] = [
  { controls: ['Indigo'], durationMs: 1024, getRadius: (progress) => 0.2 + 0.62 * progress },
  { controls: ['Violet'], durationMs: 1024, getRadius: (progress) => 0.82 - 0.62 * progress },
  {
    controls: ['Pink'],
    durationMs: 512,
    getRadius: (progress) => 0.8 + 0.09 * getArch(progress) ** 4,
  },
  {
    controls: ['Glow', 'Turquoise'],
    durationMs: 512,
    getRadius: (progress) => 0.36 + 0.32 * getArch(progress),
  },
  {
    controls: ['Orange'],
    durationMs: 512,
    getRadius: (progress) => 0.14 + 0.2 * getArch(progress),
  },
  {
    controls: ['Yellow'],
    durationMs: 512,
    getRadius: (progress) => 0.03 + 0.12 * getArch(progress),
  },
];

/** Records a mandala being painted on the turning disc, and then played. */
export async function recordMandala(app: Preview): Promise<void> {
  await app.selectTab('Player');
  await app.selectTab('Studio');
  await app.pressButton('Radial');
  await fillField(app, 'Count value', '8');
  await pressButtons(app, 'Done', 'Auto');

  const recorder = await createFrameRecorder(app);
  for (const { controls, durationMs, getRadius } of GESTURES) {
    await pressButtons(app, ...controls);
    await recorder.recordFor(128);
    await recorder.recordStroke(
      (progress) => app.getDiscPoint(getRadius(progress), 40),
      durationMs,
    );
  }
  await recorder.recordFor(384);
  await app.pressButton('Play');
  await recorder.recordFor(1536);
  await app.page.clock.resume();
}

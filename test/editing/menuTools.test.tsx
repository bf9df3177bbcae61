import { getPaintHex } from '../../src/model/colors';
import type { Point } from '../../src/model/records';
import { ORIGIN } from '../../src/model/transform';
import { PAINT_HEX, SHORT_STROKE_CENTER, type App } from '../driver/launchApp';
import { launchWithStroke } from '../driver/launchScenarios';
import { countUndoSteps, relaunchAfterAutosave } from './editingDriver';

interface ToolCase {
  readonly name: string;
  readonly openMenu: (app: App) => Promise<void>;
  readonly applyTool: (app: App) => Promise<void>;
  /** Shows `expectedHex` only after the edit of `SHORT_STROKE`. */
  readonly probe: Point;
  readonly expectedHex?: string;
}

const openObjectMenu = (app: App) => app.longPress(SHORT_STROKE_CENTER);
const openLayerMenu = (app: App) => app.pressButton('Layer 1');

function createTypingStep(toolName: string, fieldLabel: string, text: string) {
  return async (app: App) => {
    await app.pressButton(toolName);
    await app.typeValue(fieldLabel, text);
  };
}

function createDraggingStep(toolName: string, start: Point, end: Point) {
  return async (app: App) => {
    await app.pressButton(toolName);
    await app.drawStroke([start, end], { durationMs: 48 });
  };
}

const OBJECT_TOOLS = [
  { name: 'Copy', applyTool: (app: App) => app.pressButton('Copy'), probe: { x: 67, y: -63 } },
  {
    name: 'Rotate',
    applyTool: createTypingStep('Rotate', 'Angle', ' 90° '),
    probe: { x: 90, y: -20 },
  },
  {
    name: 'Move',
    applyTool: createDraggingStep('Move', ORIGIN, { x: 0, y: 50 }),
    probe: { x: 90, y: 10 },
  },
  {
    name: 'Resize',
    applyTool: createTypingStep('Resize', 'Scale', '1,5'),
    probe: { x: 133, y: -40 },
  },
  {
    name: 'Planets',
    applyTool: createTypingStep('Planets', 'Count', '4'),
    probe: { x: 40, y: 90 },
  },
  {
    name: 'Central',
    applyTool: (app: App) => app.pressButton('Central'),
    probe: { x: -90, y: 40 },
  },
  {
    name: 'Near By',
    applyTool: createTypingStep('Near By', 'Angle', '90'),
    probe: { x: 90, y: -16 },
  },
  {
    name: 'Recolor',
    async applyTool(app: App) {
      await app.pressButton('Recolor');
      await app.pressButton('Red');
    },
    probe: SHORT_STROKE_CENTER,
    expectedHex: getPaintHex(0),
  },
];

const LAYER_TOOLS = [
  { name: 'Move', applyTool: createTypingStep('Move', 'Down', '60'), probe: { x: 90, y: 20 } },
  { name: 'Rotate', applyTool: createTypingStep('Rotate', 'Angle', '90'), probe: { x: 40, y: 90 } },
  {
    name: 'Offset',
    applyTool: createTypingStep('Offset', 'Offset angle', '-90'),
    probe: { x: -40, y: -90 },
  },
];

const TOOL_CASES: ToolCase[] = [
  ...OBJECT_TOOLS.map((tool) => ({
    ...tool,
    name: `Object ${tool.name}`,
    openMenu: openObjectMenu,
  })),
  ...LAYER_TOOLS.map((tool) => ({ ...tool, name: `Layer ${tool.name}`, openMenu: openLayerMenu })),
];

describe.each(TOOL_CASES)('$name', ({ openMenu, applyTool, probe, expectedHex = PAINT_HEX }) => {
  test('previews until Cancel restores the picture', async () => {
    const app = await launchWithStroke();
    const originalPixels = app.getStudioPixels();
    expect(originalPixels.getHexAt(probe)).not.toBe(expectedHex);

    await openMenu(app);
    await applyTool(app);
    expect(app.getStudioPixels().getHexAt(probe)).toBe(expectedHex);

    await app.pressButton('Cancel');
    expect(app.getStudioPixels().bytes.equals(originalPixels.bytes)).toBe(true);
  });

  test('Done saves it as one undo step', async () => {
    const app = await launchWithStroke();
    await openMenu(app);
    await applyTool(app);

    await app.pressButton('Done');

    expect(countUndoSteps(app)).toBe(2);
    const relaunchedApp = await relaunchAfterAutosave(app);
    expect(relaunchedApp.getStudioPixels().getHexAt(probe)).toBe(expectedHex);
  });
});

test.each([
  [
    'Object Rotate',
    openObjectMenu,
    createDraggingStep('Rotate', { x: 130, y: -40 }, { x: 90, y: 0 }),
    { x: 90, y: -20 },
  ],
  [
    'Object Resize',
    openObjectMenu,
    createDraggingStep('Resize', { x: 60, y: -40 }, { x: 30, y: -40 }),
    { x: 145, y: -40 },
  ],
  [
    'Layer Move',
    openLayerMenu,
    createDraggingStep('Move', ORIGIN, { x: -90, y: 60 }),
    { x: 0, y: 20 },
  ],
  [
    'Layer Rotate',
    openLayerMenu,
    createDraggingStep('Rotate', { x: 80, y: 0 }, { x: 0, y: 80 }),
    { x: 40, y: 90 },
  ],
  [
    'Layer Offset',
    openLayerMenu,
    createDraggingStep('Offset', { x: 80, y: 0 }, { x: 0, y: 80 }),
    { x: 40, y: 90 },
  ],
])('%s follows a drag on the disc', async (_name, openMenu, applyTool, probe) => {
  const app = await launchWithStroke();
  await openMenu(app);

  await applyTool(app);

  expect(app.getStudioPixels().getHexAt(probe)).toBe(PAINT_HEX);
});
